import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ecgPicture } from '../pictures/ecgPicture';
import { forearmPicture } from '../pictures/forearmPicture';
import { encodePicture, type Picture } from '../pictures/picture';
import { PictureCanvas } from '../pictures/PictureCanvas';
import { radiographPicture } from '../pictures/radiographPicture';

/** The phone's personal photo library. `Platform` has no operation that writes to it. */
export const galleryPictures: readonly Picture[] = [
  ecgPicture,
  forearmPicture,
  radiographPicture,
];

interface GalleryDialogProps {
  readonly maxCount: number;
  readonly onClose: (files: readonly Uint8Array[]) => void;
}

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

function GalleryDialog({ maxCount, onClose }: GalleryDialogProps) {
  const [selection, setSelection] = useState<readonly Picture[]>([]);

  function togglePicture(picture: Picture) {
    setSelection(
      selection.includes(picture)
        ? selection.filter(selected => selected !== picture)
        : [...selection, picture].slice(-maxCount),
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
            onClose(selection.map(picture => encodePicture(picture, 1)))
          }
        >
          Add
        </button>
      </div>
      <div className="gallery-grid">
        {galleryPictures.map(picture => (
          <button
            key={picture.title}
            aria-label={picture.title}
            aria-pressed={selection.includes(picture)}
            onClick={() => togglePicture(picture)}
          >
            <PictureCanvas picture={picture} />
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
