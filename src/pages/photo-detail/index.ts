export { PhotoDetailPage } from './ui/photo-detail-page';
