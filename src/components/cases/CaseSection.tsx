import { View } from 'react-native';
import { AppText } from '../../ui';
import { MatchProbe } from '../highlighting/MatchProbe';
import { LinkedText } from '../message/LinkedText';

interface CaseSectionProps {
  label: string;
  /** Nothing is rendered without it. */
  text: string | undefined;
  mentionedUserIds?: readonly string[];
  tone?: 'secondary' | 'success' | 'warning';
  numberOfLines?: number;
}

export function CaseSection({
  label,
  text,
  mentionedUserIds,
  tone = 'secondary',
  numberOfLines,
}: CaseSectionProps) {
  return text ? (
    <View>
      <AppText variant="sectionLabel" tone={tone}>
        {label}
      </AppText>
      <View>
        <LinkedText
          mentionedUserIds={mentionedUserIds}
          text={text}
          numberOfLines={numberOfLines}
        />
        <MatchProbe text={text} />
      </View>
    </View>
  ) : null;
}
