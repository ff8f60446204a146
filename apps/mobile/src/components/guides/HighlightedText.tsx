import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { matchesQueryTerms } from '../../content/searchTerms';
import { createThemedStyles } from '../../theme';

interface HighlightedTextProps {
  text: string;
  queryTerms: string[];
}

/** Marks the words of `text` that a search matched. Nest it in a text element. */
export function HighlightedText({ text, queryTerms }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {text.split(/([ ,]+)/).map((word, index) =>
        matchesQueryTerms(word, queryTerms) ? (
          <Text key={index} style={styles.match}>
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  match: {
    backgroundColor: colors.warningSoft,
    color: isDark ? colors.warning : colors.textStrong,
  },
}));
