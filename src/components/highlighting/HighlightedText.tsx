import { useContext } from 'react';
import { Text, type TextStyle } from 'react-native';
import {
  createExcerpt,
  type ExcerptSegment,
  findMatchRanges,
  splitAtMatches,
} from '../../services/features/search/textMatching';
import { createThemedStyles } from '../../theme';
import { AppText, type AppTextProps } from '../../ui';
import { SearchMatchContext } from './SearchMatchScope';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: readonly string[];
}

/** Not a component, because `AppText` reads the text from its children. */
function renderSegments(
  segments: readonly ExcerptSegment[],
  matchStyle: TextStyle,
) {
  return segments.map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle} testID="search-highlight">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

/** An excerpt of `text` around its first match. */
export function HighlightedText({
  text,
  terms,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText align="left" {...textProps}>
      {renderSegments(createExcerpt(text, terms), styles.match)}
    </AppText>
  );
}

/** Returns a function that highlights the matches of the enclosing `SearchMatchScope`, as children for a text. */
export function useMatchHighlighter() {
  const { terms } = useContext(SearchMatchContext);
  const styles = useStyles();
  return (text: string) =>
    terms.length === 0
      ? text
      : renderSegments(
          splitAtMatches(text, findMatchRanges(text, terms)),
          styles.match,
        );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    color: colors.searchHighlightText,
    backgroundColor: colors.searchHighlight,
  },
}));
