export {
  imageAttachmentsSchema,
  type ImageAttachment,
} from './imageAttachment';
export { ImageAttachmentsField } from './ImageAttachmentsField';
export { AttachmentImage, RemoteImage } from './AttachmentImage';
export { RemoteImageGrid } from './RemoteImageGrid';
export { useImageSource } from './useImageSource';
export { useImageUpload } from './useImageUpload';
