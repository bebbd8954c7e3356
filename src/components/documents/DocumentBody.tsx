import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { TextBody } from '../message/TextBody';
import type { BodyProps } from '../payloads/payloadView';
import { DocumentButton } from './DocumentButton';

/** The width is fixed, so that progress does not resize the bubble. */
export const getDocumentBubbleStyle = () => styles.bubble;

export function DocumentBody(props: BodyProps<'document'>) {
  const { message, isOnAccent, accessibilityProps } = props;
  const caption = message.content.text;
  return (
    <>
      <View style={styles.document}>
        {!caption && (
          <View {...accessibilityProps} style={StyleSheet.absoluteFill} />
        )}
        <DocumentButton messageRef={message} isOnAccent={isOnAccent} />
      </View>
      {caption ? <TextBody {...props} text={caption} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 264, maxWidth: '100%' },
  document: { paddingVertical: spacing.xs },
});
