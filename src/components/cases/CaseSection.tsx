import { View } from 'react-native';
import { AppText } from '../../ui';
import { LinkedText } from '../message/LinkedText';

interface CaseSectionProps {
  label: string;
  /** Nothing is rendered without it. */
  text: string | undefined;
  tone?: 'secondary' | 'success';
  numberOfLines?: number;
}

export function CaseSection({
  label,
  text,
  tone = 'secondary',
  numberOfLines,
}: CaseSectionProps) {
  return text ? (
    <View>
      <AppText variant="sectionLabel" tone={tone}>
        {label}
      </AppText>
      <LinkedText text={text} numberOfLines={numberOfLines} />
    </View>
  ) : null;
}
