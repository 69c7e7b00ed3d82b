/** Size of an exported card in pixels: the 4:5 portrait that social apps show uncropped. */
export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 } as const;
