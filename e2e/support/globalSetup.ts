import { serveStaticPreview } from '../../dev/staticPreview';

/** Serves a fresh build of the preview, unless `TEARSHEET_PREVIEW_URL` names a running one. */
export default async function setUpPreview(): Promise<(() => void) | undefined> {
  if (process.env.TEARSHEET_PREVIEW_URL) return undefined;
  const preview = await serveStaticPreview();
  process.env.TEARSHEET_PREVIEW_URL = preview.url;
  return preview.close;
}
