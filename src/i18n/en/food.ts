export const food = {
  photo: {
    camera: {
      label: 'Camera',
      failed: "Couldn't take a photo. Try again, or choose one from your gallery.",
      deniedTitle: 'Camera access is off',
      deniedMessage: 'Allow it in Settings, or choose a photo from your gallery.',
    },
    gallery: {
      label: 'Gallery',
      failed: "Couldn't open that photo. Try another one.",
      deniedTitle: 'Photo access is off',
      deniedMessage: 'Allow it in Settings, or take a photo with the camera.',
    },
  },
} as const;
