import { createPreviewBackgroundLocation } from '../backgroundLocation';
import { previewSharing } from '../sharing';

export function createRidePreviewAdapters() {
  return { backgroundLocation: createPreviewBackgroundLocation(), sharing: previewSharing };
}
