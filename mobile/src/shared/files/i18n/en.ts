export const en = {
  photo: "Photo",
  takePhoto: "Take photo",
  choosePhotos: "Choose photos",
  photoCount: "{{used}} of {{limit}}. Tap a photo to view or remove it.",
  photoPosition: "Photo {{position}} of {{total}}",
  previousPhoto: "Previous photo",
  nextPhoto: "Next photo",
  removePhoto: "Remove photo",
  removeQuestion: "Remove this photo?",
  photoLimitReached: "Photo limit reached",
  photosOmitted_one: "{{count}} photo was not added.",
  photosOmitted_other: "{{count}} photos were not added.",
  uploading: "Sending",
  share: "Share",
  download: "Download",
  cameraDenied: {
    title: "The camera is off for Crewpost",
    message: "You can choose photos from your gallery instead, or allow the camera in your phone's settings."
  },
  pdf: {
    document: "Document",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    unreadable: "This PDF can't be shown here",
    unreadableHint: "It may need a password. Use the button below to open it in another app."
  },
  signature: {
    pad: "Signature pad",
    hint: "Sign above this line.",
    signerName: "Signer's name",
    clear: "Clear",
    sign: "Sign",
    image: "Signature of {{name}}",
    signedAt: "Signed {{time}}",
    collectedBy: "Collected by {{name}}"
  },
  errors: {
    blank_signature: "The signature is blank.",
    signed_content_changed: "This changed after it was shown for signing. Review it and sign again.",
    file_missing: "A photo or file is missing.",
    invalid_image: "This picture is damaged or in a format that can't be read.",
    image_too_large: "This picture is too large. Choose a smaller one.",
    upload_quota_exceeded:
      "Too many of your photos and files were never added to a record. Send your unsent work first, then try again.",
    invalid_pdf: "This file is not a complete PDF.",
    unsupported_file: "Only JPEG, PNG and PDF files are accepted."
  }
};
