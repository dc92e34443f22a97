import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

// Material's font has over 2,000 icons. The app ships those that its source names.

const WHOLE_FONT =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf');

const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(join('src', file), 'utf8'))
  .join();
const used = Object.entries(allGlyphs).filter(
  ([name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`),
);

writeFileSync(
  'src/theme/iconGlyphs.json',
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
);
void subsetFont(
  readFileSync(WHOLE_FONT),
  String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
).then((font) => writeFileSync('assets/fonts/ChorelarkIcons.ttf', font));
