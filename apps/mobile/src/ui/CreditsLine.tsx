import type { Credit } from '@terrain/contract';
import { Fragment, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { TYPE, useColors } from '../theme/tokens';

type Props = { credits: readonly Credit[] };

/** The wording that data sources require, each once. */
const CreditsLine = ({ credits }: Props): ReactElement | null => {
  const color = useColors().onSurfaceVariant;
  const distinct = [...new Map(credits.map((credit) => [credit.text, credit])).values()];
  if (distinct.length === 0) return null;
  return (
    <Text style={[styles.line, { color }]}>
      {distinct.map(({ text, url }, index) => (
        <Fragment key={text}>
          {index > 0 && ' · '}
          {url === null ? (
            text
          ) : (
            <Text
              role="link"
              style={[styles.link, { color }]}
              onPress={() => void Linking.openURL(url)}>
              {text}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
};

const styles = StyleSheet.create({
  line: { ...TYPE.caption, textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});

export default CreditsLine;
