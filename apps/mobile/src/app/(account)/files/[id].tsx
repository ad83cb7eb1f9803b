export { FileViewerScreen as default } from '../../../features/files/file-viewer-screen';
