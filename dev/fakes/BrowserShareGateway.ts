import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_IMAGE_SIZE } from '@/constants/cards';
import type { ShareGateway } from '@/gateways/share/ShareGateway';

const SHARE_SHEET_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; font: 15px sans-serif">
    <strong>Share sheet (browser stand-in)</strong>
    <img alt="Shared card" style="width: 100%" />
    <a download="pennant-card.png">Save image</a>
    <button style="min-height: 44px">Close</button>
  </form>`;

/** Captures a real PNG in the browser preview and shows it in a dialog. */
export class BrowserShareGateway implements ShareGateway {
  async captureCard(cardView: View): Promise<string> {
    if (!(cardView instanceof HTMLElement)) throw new Error('cardView must be an HTMLElement');
    // The web renderer of view-shot mismeasures an element whose ancestor has a transform.
    const unscaledCopy = document.createElement('div');
    unscaledCopy.style.cssText = 'position: fixed; top: 0; left: 0; z-index: -1; display: flex';
    unscaledCopy.append(cardView.cloneNode(true));
    document.body.append(unscaledCopy);
    try {
      return await captureRef(
        { current: unscaledCopy },
        { result: 'data-uri', ...CARD_IMAGE_SIZE },
      );
    } finally {
      unscaledCopy.remove();
    }
  }

  shareImage(imageUri: string): Promise<void> {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.style.cssText = 'max-width: 280px; border: 0; border-radius: 18px';
    dialog.innerHTML = SHARE_SHEET_HTML;
    dialog.querySelector('img')?.setAttribute('src', imageUri);
    dialog.querySelector('a')?.setAttribute('href', imageUri);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      });
    });
  }

  async requestRating(): Promise<void> {
    console.info('Rating prompt requested');
  }
}
