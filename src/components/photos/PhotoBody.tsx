import { StyleSheet, View } from 'react-native';
import type { MessageOf } from '../../services/messaging/model/types';
import { TextBody } from '../message/TextBody';
import type { BodyProps } from '../payloads/payloadView';
import { MessagePhotos } from './MessagePhotos';

const PHOTO_WIDTH = 210;

/** A photo with neither caption nor quote has no bubble around it. */
function isFrameless({ content, quote }: MessageOf<'photo'>): boolean {
  return !content.text && !quote;
}

export function getPhotoBubbleStyle(message: MessageOf<'photo'>) {
  return isFrameless(message) ? styles.framelessBubble : styles.bubble;
}

export function PhotoBody(props: BodyProps<'photo'>) {
  const { message, accessibilityProps } = props;
  const caption = message.content.text;
  return (
    <>
      <View
        style={
          !isFrameless(message) && [
            styles.inset,
            !message.quote && styles.first,
            caption ? styles.aboveCaption : styles.last,
          ]
        }
      >
        {!caption && (
          <View {...accessibilityProps} style={StyleSheet.absoluteFill} />
        )}
        <MessagePhotos message={message} />
      </View>
      {caption ? <TextBody {...props} text={caption} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { width: PHOTO_WIDTH + 10 },
  framelessBubble: {
    width: PHOTO_WIDTH,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    backgroundColor: 'transparent',
  },
  // The negative margins reduce the bubble's text padding to 5 around the photos.
  inset: { marginHorizontal: -8 },
  first: { marginTop: -2 },
  last: { marginBottom: -3 },
  aboveCaption: { marginBottom: 5 },
});
