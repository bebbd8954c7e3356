import type { ComponentType, Ref } from 'react';

export type PermissionStatus = 'granted' | 'denied';

export interface CameraHandle {
  /** Resolves to an encoded image held in memory. No file is written. */
  capturePhoto(): Promise<Uint8Array>;
}

export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  readonly isActive: boolean;
  readonly position: 'back' | 'front';
  readonly isFlashEnabled: boolean;
  readonly onError: (error: Error) => void;
}

export interface Camera {
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent view. */
  readonly Preview: ComponentType<CameraPreviewProps>;
}

export type PhotoPickerResult =
  | { readonly status: 'picked'; readonly files: readonly Uint8Array[] }
  | { readonly status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Deletes the picker's plaintext copies before it settles. */
  pickPhotos(maxCount: number): Promise<PhotoPickerResult>;
  /** Deletes plaintext copies left by a process that was terminated during `pickPhotos`. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The bytes of a pixel in memory order. `X` is unused. */
export type ChannelOrder =
  `${'RGB' | 'BGR'}${'A' | 'X'}` | `${'A' | 'X'}${'RGB' | 'BGR'}`;

/** Pixels of 4 bytes each, in row order without padding. */
export interface PixelBuffer {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
  /** Defaults to `RGBA`. A decoder keeps the system's order, because Hermes needs 0.3 s to reorder a photo. */
  readonly channelOrder?: ChannelOrder;
}

/** A rectangle within an upright image, in fractions of its width and height. */
export interface ImageRegion {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface ImageViewProps {
  readonly jpeg: Uint8Array;
  readonly resizeMode: 'cover' | 'contain';
  /** Shows the previous `jpeg` while a new one is decoded. Only for a view that always shows versions of one photo. */
  readonly shouldRetainImage?: boolean;
}

export interface ImageCodec {
  /**
   * Applies the orientation tag, crops to `region` and scales the result down, never up, so that its long edge is at
   * most `maxEdge`. Rejects when `encoded` is not an image.
   */
  decodeImage(
    encoded: Uint8Array,
    maxEdge: number,
    region?: ImageRegion,
  ): Promise<PixelBuffer>;
  /** `quality` is 0 to 100. */
  encodeJpeg(pixels: PixelBuffer, quality: number): Promise<Uint8Array>;
  /** Fills its parent view and draws from memory, with no disk cache. The parent supplies the accessible label. */
  readonly ImageView: ComponentType<ImageViewProps>;
}
