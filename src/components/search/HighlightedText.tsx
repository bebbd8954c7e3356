import { useContext } from 'react';
import { Text } from 'react-native';
import {
  createExcerpt,
  type ExcerptSegment,
  findMatchRanges,
  splitAtMatches,
} from '../../services/search/textMatching';
import { createThemedStyles } from '../../theme';
import { AppText, type AppTextProps } from '../../ui';
import { SearchMatchContext } from './SearchMatchScope';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: readonly string[];
}

function Segments({ segments }: { segments: readonly ExcerptSegment[] }) {
  const styles = useStyles();
  return segments.map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match} testID="search-highlight">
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
  return (
    <AppText align="left" {...textProps}>
      <Segments segments={createExcerpt(text, terms)} />
    </AppText>
  );
}

/** The whole `text`, with the matches of the enclosing `SearchMatchScope` highlighted. Render it inside a text. */
export function SearchableText({ text }: { text: string }) {
  const { terms } = useContext(SearchMatchContext);
  return terms.length === 0 ? (
    text
  ) : (
    <Segments segments={splitAtMatches(text, findMatchRanges(text, terms))} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    color: colors.searchHighlightText,
    backgroundColor: colors.searchHighlight,
  },
}));
