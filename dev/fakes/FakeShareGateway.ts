import type { ShareGateway } from '@/gateways/share/ShareGateway';

/** Records calls for Jest, where no view can be rendered to an image. */
export class FakeShareGateway implements ShareGateway {
  failingStep: 'capture' | 'share' | null = null;
  sharedImageUris: string[] = [];
  ratingRequestCount = 0;

  async captureCard(): Promise<string> {
    if (this.failingStep === 'capture') throw new Error('failingStep is "capture"');
    return 'file:///cache/card.png';
  }

  async shareImage(imageUri: string): Promise<void> {
    if (this.failingStep === 'share') throw new Error('failingStep is "share"');
    this.sharedImageUris.push(imageUri);
  }

  async requestRating(): Promise<void> {
    this.ratingRequestCount += 1;
  }
}
