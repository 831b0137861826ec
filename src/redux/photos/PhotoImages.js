import { Semaphore } from 'async-mutex';
import { describePhotoDownload } from '../../services/api/photoApi.js';
import { getDownloadPath, getOriginalPath } from './photoPaths.js';

const MAX_CONCURRENT_DOWNLOADS = 4;

/** Finds and downloads the image files of one store. An `image` is `{estimateId, photoId, size}`. */
export class PhotoImages {
  #localStore;
  #files;
  #downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  #downloadsByPath = new Map();

  constructor({ localStore, files }) {
    this.#localStore = localStore;
    this.#files = files;
  }

  /** Resolves with the path of the original or of an earlier download, or else with null. */
  async findLocalPath(image) {
    const storeName = this.#localStore.name;
    for (const path of [getOriginalPath(storeName, image), getDownloadPath(storeName, image)]) {
      if (await this.#files.findUri(path)) return path;
    }
    return null;
  }

  /** Resolves with the downloaded file's path, or rejects with ApiRequestError. */
  async download(image) {
    const path = getDownloadPath(this.#localStore.name, image);
    if (!this.#downloadsByPath.has(path)) {
      const request = describePhotoDownload(this.#localStore.api, image);
      const download = this.#downloadSemaphore
        .runExclusive(() => this.#files.download({ path, request }))
        .finally(() => this.#downloadsByPath.delete(path));
      this.#downloadsByPath.set(path, download);
    }
    await this.#downloadsByPath.get(path);
    return path;
  }
}
