export const scanner = {
  title: "Scan",
  typeCode: "Type code",
  aimHint: "Fit the barcode in the frame",
  readingAddOn: "Reading the issue number…",
  torch: "Torch",
  allow: "Allow camera",
  openSettings: "Open Settings",
  denied: {
    title: "Rafta needs the camera to scan",
    message:
      "Camera access is off. Barcodes are read on your phone, and what the camera sees is never sent anywhere. You can also type the code.",
  },
  failed: {
    title: "The camera did not start",
    message: "Another app may be using it. Try again, or type the code.",
  },
};
