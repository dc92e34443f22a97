import type { ReactNode } from 'react';
import type { RequestNews } from '../../../domain/wallet/spending';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { useWallet } from '../../hooks/wallet/useWallet';
import { t } from '../../i18n/translate';

function NewsNotice({ id, title, status }: RequestNews): ReactNode {
  const dismissRequest = useCommand('dismissRequest');
  return (
    <Row
      title={title}
      detail={t(`wallet.requestNews.${status}`)}
      leading={<Tile icon="front-hand" tone="warning" />}
      trailing={
        <IconButton
          look="quiet"
          icon="close"
          label={t('wallet.dismissNamed', { title })}
          onPress={() => dismissRequest({ requestId: id })}
        />
      }
    />
  );
}

/** The viewer's own requests that came to nothing. */
export function RequestNewsList(): ReactNode {
  const { data: wallet } = useWallet(useFamily().me.id);
  return wallet?.news.map((news) => <NewsNotice key={news.id} {...news} />);
}
