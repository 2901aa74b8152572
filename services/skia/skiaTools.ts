// The one module loaded on need for all that Skia draws. Reached from two, Skia
// would move to the bundler's common chunk, which Home has to load.
export {drawOutline} from '@/services/camera/outlineDrawing';
export {openPainter} from '@/services/video/painter';
