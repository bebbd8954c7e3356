import { StyleSheet, View } from 'react-native';
import type { MessageEntry } from '../../services/messaging/model/types';
import { MessagePhotos } from '../photos/MessagePhotos';
import type { BodyProps } from './MessageBody';
import { TextBody } from './TextBody';

interface PhotoBodyProps extends BodyProps {
  message: MessageEntry;
  caption: string;
}

/** A photo with neither caption nor quote has no bubble around it. */
export function isBarePhoto({ content, quote }: MessageEntry): boolean {
  return content.kind === 'photo' && !content.text && !quote;
}

export function PhotoBody({ message, caption, ...bodyProps }: PhotoBodyProps) {
  return (
    <>
      <View
        style={
          !isBarePhoto(message) && [
            styles.inset,
            !message.quote && styles.first,
            caption ? styles.aboveCaption : styles.last,
          ]
        }
      >
        {!caption && (
          <View
            {...bodyProps.accessibilityProps}
            style={StyleSheet.absoluteFill}
          />
        )}
        <MessagePhotos message={message} />
      </View>
      {caption ? (
        <TextBody
          {...bodyProps}
          text={caption}
          mentionedUserIds={message.mentionedUserIds}
        />
      ) : null}
    </>
  );
}

// The negative margins reduce the bubble's text padding to 5 around the photos.
const styles = StyleSheet.create({
  inset: { marginHorizontal: -8 },
  first: { marginTop: -2 },
  last: { marginBottom: -3 },
  aboveCaption: { marginBottom: 5 },
});
