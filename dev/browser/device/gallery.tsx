import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ecgImage } from '../sampleImages/ecgImage';
import { forearmImage } from '../sampleImages/forearmImage';
import { radiographImage } from '../sampleImages/radiographImage';
import {
  encodeSampleImage,
  type SampleImage,
} from '../sampleImages/sampleImage';
import { SampleImageCanvas } from '../sampleImages/SampleImageCanvas';

/** The device's personal photo library. `Platform` has no operation that writes to it. */
export const galleryImages: readonly SampleImage[] = [
  ecgImage,
  forearmImage,
  radiographImage,
];

interface GalleryDialogProps {
  readonly maxCount: number;
  readonly onClose: (files: readonly Uint8Array[]) => void;
}

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

function GalleryDialog({ maxCount, onClose }: GalleryDialogProps) {
  const [selection, setSelection] = useState<readonly SampleImage[]>([]);

  function toggleImage(image: SampleImage) {
    setSelection(
      selection.includes(image)
        ? selection.filter(selected => selected !== image)
        : [...selection, image].slice(-maxCount),
    );
  }

  async function submitFiles(files: FileList | null) {
    onClose(await Promise.all([...(files ?? [])].map(file => file.bytes())));
  }

  return (
    <dialog
      ref={showDialog}
      className="gallery"
      aria-label="Gallery"
      onCancel={() => onClose([])}
    >
      <div className="button-row">
        <button className="button" onClick={() => onClose([])}>
          Cancel
        </button>
        <h2>Gallery</h2>
        <button
          className="button primary"
          disabled={selection.length === 0}
          onClick={() =>
            onClose(selection.map(image => encodeSampleImage(image, 1)))
          }
        >
          Add
        </button>
      </div>
      <div className="gallery-grid">
        {galleryImages.map(image => (
          <button
            key={image.title}
            aria-label={image.title}
            aria-pressed={selection.includes(image)}
            onClick={() => toggleImage(image)}
          >
            <SampleImageCanvas image={image} />
          </button>
        ))}
      </div>
      <label>
        Files on this computer
        <input
          type="file"
          multiple
          onChange={event => submitFiles(event.target.files)}
        />
      </label>
    </dialog>
  );
}

/** Shows the gallery above the app, as the system picker does. Resolves to no files when cancelled. */
export function promptForGalleryFiles(
  maxCount: number,
): Promise<readonly Uint8Array[]> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<readonly Uint8Array[]>(resolve =>
    root.render(<GalleryDialog maxCount={maxCount} onClose={resolve} />),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}
