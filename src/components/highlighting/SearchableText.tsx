import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, type AppTextProps } from '../../ui';
import { useMatchHighlighter } from './HighlightedText';
import { MatchProbe } from './MatchProbe';

interface SearchableTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** Text whose matches the enclosing `SearchMatchScope` highlights and scrolls to. */
export function SearchableText({
  text,
  style,
  ...textProps
}: SearchableTextProps) {
  const highlightMatches = useMatchHighlighter();
  return (
    <View style={style}>
      <AppText {...textProps}>{highlightMatches(text)}</AppText>
      <MatchProbe {...textProps} text={text} />
    </View>
  );
}
