import { ApiError } from '../errors.js';

const ERROR_CODE_BY_FILE_STATUS = { 404: 'media_not_found', 416: 'range_not_satisfiable' };

function createUploadHandler(storeFile) {
  return async (request, response) => {
    const contentLength = request.get('Content-Length');
    const body = {
      // The socket has to outlive a refused upload, or the client would not get the reason.
      chunks: request.iterator({ destroyOnReturn: false }),
      contentLength: contentLength === undefined ? null : Number(contentLength),
    };
    try {
      await storeFile(request.device, request.params.id, body);
    } finally {
      await body.chunks.return();
      request.resume();
    }
    response.status(204).end();
  };
}

function createDownloadHandler(locateFile) {
  return async (request, response, next) => {
    const { filePath, contentType } = await locateFile(request.device, request.params.id);
    const options = {
      headers: { 'Content-Type': contentType },
      // MEDIA_DIRECTORY may be under a directory such as ~/.local.
      dotfiles: 'allow',
    };
    response.sendFile(filePath, options, error => {
      if (!error) return;
      const code = ERROR_CODE_BY_FILE_STATUS[error.status];
      next(code ? new ApiError(code) : error);
    });
  };
}

/** HTTP handlers for photos and videos. */
export function createMediaController({ media, uploads }) {
  return {
    async createMedia(request, response) {
      response.json({ media: await media.createMedia(request.device, request.body) });
    },
    uploadContent: createUploadHandler(uploads.storeContent),
    uploadThumbnail: createUploadHandler(uploads.storeThumbnail),
    getContent: createDownloadHandler(media.locateContent),
    getThumbnail: createDownloadHandler(media.locateThumbnail),
  };
}
