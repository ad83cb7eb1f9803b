import { defineTranslations } from '../../i18n/define-translations';

export const filesTranslations = defineTranslations({
  fr: {
    download: 'Télécharger',
    share: 'Partager',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    rotate: 'Pivoter',
    saved: 'Fichier enregistré.',
    previewFailedTitle: 'Aperçu indisponible',
    previewFailedMessage: 'Partagez ce fichier pour l’ouvrir dans une autre application.',
  },
  en: {
    download: 'Download',
    share: 'Share',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    rotate: 'Rotate',
    saved: 'File saved.',
    previewFailedTitle: 'No preview',
    previewFailedMessage: 'Share this file to open it in another app.',
  },
});

export const filesErrorMessages = {
  file_not_found: {
    fr: 'Ce fichier n’est plus disponible. Choisissez-le à nouveau.',
    en: 'This file is no longer available. Choose it again.',
  },
  file_too_large: {
    fr: 'Ce fichier dépasse {{limit}} Mo. Choisissez-en un plus léger.',
    en: 'This file is over {{limit}} MB. Choose a smaller one.',
  },
  file_too_large_pixels: {
    fr: 'Cette image dépasse {{limit}} mégapixels.',
    en: 'This image is over {{limit}} megapixels.',
  },
  password_protected: {
    fr: 'Ce PDF est protégé par un mot de passe. Envoyez une version sans mot de passe.',
    en: 'This PDF is password-protected. Send a version without a password.',
  },
  unreadable_file: {
    fr: 'Ce fichier est vide ou endommagé. Choisissez-en un autre.',
    en: 'This file is empty or damaged. Choose another one.',
  },
  unsupported_type: {
    fr: 'Ce format n’est pas accepté. Choisissez un PDF.',
    en: 'This format is not accepted. Choose a PDF.',
  },
  unsupported_type_cv: {
    fr: 'Ce format n’est pas accepté. Choisissez un PDF ou un DOCX.',
    en: 'This format is not accepted. Choose a PDF or a DOCX.',
  },
  unsupported_type_document: {
    fr: 'Ce format n’est pas accepté. Choisissez un PDF, un JPG ou un PNG.',
    en: 'This format is not accepted. Choose a PDF, a JPG or a PNG.',
  },
  unsupported_type_attachment: {
    fr: 'Vous pouvez joindre un PDF, un JPG ou un PNG.',
    en: 'You can attach a PDF, a JPG or a PNG.',
  },
  unsupported_type_time_entry_import: {
    fr: 'Ce format n’est pas accepté. Enregistrez le tableau en CSV ou en XLSX.',
    en: 'This format is not accepted. Save the table as CSV or XLSX.',
  },
};
