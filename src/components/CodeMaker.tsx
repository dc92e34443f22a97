import { useState, type ReactNode } from 'react';
import { Share, View } from 'react-native';
import { formatCode } from '../../domain/family/codes';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { CopyButton } from './CopyButton';
import { Hint, Text } from './Text';

interface Props {
  create(): Promise<{ code: string }>;
  hint: string;
  /** What the share sheet sends. Without it the code is only shown. */
  messageFor?(code: string): string;
}

/** A button that turns into a new invite, link or pairing code. */
export function CodeMaker({ create, hint, messageFor }: Props): ReactNode {
  const [code, setCode] = useState<string | null>(null);
  if (code === null)
    return (
      <Button
        icon="vpn-key"
        label={t('common.makeCode')}
        onPress={async () => setCode((await create()).code)}
      />
    );
  return (
    <View className="gap-3">
      <View className="items-center gap-2 rounded-row bg-tint p-5">
        <Text
          selectable
          variant="hero"
          color="accent"
          aria-label={[...code].join(' ')}
          className="text-center tracking-[3px]"
        >
          {formatCode(code)}
        </Text>
        <Hint className="text-center">{hint}</Hint>
      </View>
      {messageFor && (
        <View className="flex-row flex-wrap gap-2">
          <CopyButton label={t('common.copyCode')} text={formatCode(code)} />
          <Button
            icon="ios-share"
            label={t('common.share')}
            onPress={() => Share.share({ message: messageFor(code) })}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
