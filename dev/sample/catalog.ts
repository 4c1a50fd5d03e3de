import type { Design, Filing } from './design';
import { dashboards } from './designs/dashboards';
import { lifestyleApps } from './designs/lifestyleApps';
import { packaging } from './designs/packaging';
import { posters } from './designs/posters';
import { scenes } from './designs/scenes';
import { typography } from './designs/typography';
import { utilityApps } from './designs/utilityApps';
import { videoCovers } from './designs/videoCovers';
import { websites } from './designs/websites';

/** In rendering order: the scenes come first because other designs embed them. */
export const DESIGNS: Design[] = [
  ...scenes,
  ...lifestyleApps,
  ...utilityApps,
  ...posters,
  ...packaging,
  ...videoCovers,
  ...websites,
  ...dashboards,
  ...typography,
];

export const LINK_WITHOUT_COVER: Filing = {
  title: 'Notes on optical sizing',
  savedOn: '09-02',
  tags: ['typography'],
  inInbox: true,
  url: 'https://marginalia.example/notes/optical-sizing',
};
