import { Text } from 'react-native';
import { createExcerpt } from '../../services/search/textMatching';
import { createThemedStyles } from '../../theme';
import { AppText, type AppTextProps } from '../../ui';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: readonly string[];
}

export function HighlightedText({
  text,
  terms,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText align="left" {...textProps}>
      {createExcerpt(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match} testID="search-highlight">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    color: colors.searchHighlightText,
    backgroundColor: colors.searchHighlight,
  },
}));
