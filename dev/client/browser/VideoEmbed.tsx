import type { VideoEmbedProps } from '@onetwo/frontend/lib/ports';
import type { ReactElement } from 'react';

export function BrowserVideoEmbed({ youtubeId }: VideoEmbedProps): ReactElement {
  return (
    <iframe
      title="YouTube"
      src={`https://www.youtube-nocookie.com/embed/${youtubeId}?playsinline=1`}
      referrerPolicy="strict-origin-when-cross-origin"
      allowFullScreen
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
