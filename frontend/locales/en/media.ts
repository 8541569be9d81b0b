export const media = {
  addPhoto: 'Add a photo',
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'To take a photo here, allow the camera in Settings. You can still pick from your library.',
  },
  chooseFromLibrary: 'Choose from library',
  nextPhoto: 'Next photo',
  openInYouTube: 'Watch on YouTube',
  photoNumber: 'Photo {{number}}',
  playVideo: 'Play video',
  previousPhoto: 'Previous photo',
  recovered: {
    notice: 'The app restarted. The photo you just picked will be there when you add a photo.',
    use: 'Use the photo I just picked',
  },
  removePhoto: 'Remove photo {{number}}',
  takePhoto: 'Take a photo',
  videoFailed: "This video can't play in the app.",
  errors: {
    dailyUploadLimit: "You've reached today's photo limit. Try again tomorrow.",
    missingPhoto: "A photo's file is missing. Remove that photo and add it again.",
    unreadablePhoto: "Couldn't open that photo. Try another one.",
  },
};
