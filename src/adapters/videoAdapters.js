import VideoPlayer from './VideoPlayer';
import {videoProcessor} from './videoProcessor';

export const videoAdapters = {VideoPlayer, videoProcessor};
