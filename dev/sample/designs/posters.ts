import type { Design } from '../design';
import { drawEach, drawPaperGrain, drawPhoto, drawTimes, getJitter } from '../drawing';

const POSTER: Pick<Design, 'size' | 'scale'> = { size: [600, 840], scale: 1.6 };

const jazzFestival: Design = {
  ...POSTER,
  name: 'jazz-poster',
  title: 'Jazz festival poster',
  savedOn: '12-24',
  tags: ['poster', 'music'],
  boards: ['Moodboard'],
  isFavorite: true,
  html: `<div class="bg-[#101f4d] text-[#fbeed8]">
    <div class="absolute top-24 -right-20 size-[470px] rounded-full bg-[#ff6a2b]"></div>
    <div class="absolute top-[470px] -left-16 flex w-[780px] -rotate-12 gap-1">${drawTimes(
      14,
      (index) => `
      <div class="relative h-40 flex-1 bg-[#fbeed8]" style="top:${Math.sin(index * 0.7) * 18}px">${[0, 3].includes(index % 7) ? '' : '<i class="absolute -left-[18px] h-24 w-8 bg-[#101f4d]"></i>'}</div>`,
    )}</div>
    <h1 class="absolute top-9 left-9 font-anton text-[134px] leading-[.96] uppercase">Harbor<br>Jazz<br>Nights</h1>
    <div class="absolute inset-x-9 bottom-9 flex items-end justify-between font-tight">
      <p class="leading-snug">Odile Marsh Trio<br>The Low Tide Quartet<br>Kwame Lindqvist</p>
      <p class="text-right font-anton text-5xl leading-[1.05] text-[#ff6a2b] uppercase">9–12 October<br>Pier Four</p></div>${drawPaperGrain()}</div>`,
};

const concertSeries: Design = {
  ...POSTER,
  name: 'swiss-poster',
  title: 'Concert series, Swiss style',
  savedOn: '11-13',
  tags: ['poster', 'grid', 'music'],
  html: `<div class="bg-[#e3241b] font-tight text-white">
    <svg viewBox="0 0 600 840" class="absolute">${drawTimes(19, (row) =>
      drawTimes(15, (column) => {
        const radius = 10.5 + 9 * Math.cos(Math.hypot(column - 10, row - 12) * 0.85);
        return row < 7
          ? ''
          : `<circle cx="${20 + column * 40}" cy="${row * 40 + 96}" r="${radius}" fill="#140a08"/>`;
      }),
    )}</svg>
    <h1 class="absolute top-7 left-8 text-[104px] leading-[.86] font-bold tracking-[-.055em]">neue musik<br>im winter</h1>
    <div class="absolute inset-x-9 top-[256px] grid grid-cols-3 text-[17px] leading-tight font-medium">
      <p>sechs konzerte<br>für streicher<br>und elektronik</p><p>großer saal<br>zürich west</p><p>14. januar bis<br>25. märz<br>jeweils 20 uhr</p></div></div>`,
};

const BAUHAUS_COLORS = ['#e5402a', '#f4b81c', '#1b4fa8', '#191715', '#f1e7d2'];
const BAUHAUS_SHAPES = [
  'rounded-full',
  'rounded-tl-full',
  'rounded-t-full',
  'rounded-br-full',
  '[clip-path:polygon(0_0,100%_100%,0_100%)]',
];

const designSchool: Design = {
  ...POSTER,
  name: 'geometry-poster',
  title: 'Open studios poster',
  savedOn: '09-26',
  tags: ['poster', 'geometric', 'grid'],
  html: `<div class="bg-[#f1e7d2] p-9 text-[#191715]">
    <div class="grid grid-cols-4">${drawTimes(16, (index) => {
      const background = (index * 3 + Math.floor(index / 4)) % 5;
      const foreground = (background + 1 + Math.floor(getJitter(index) * 4)) % 5;
      return `<div class="aspect-square" style="background:${BAUHAUS_COLORS[background]}"><div class="size-full ${BAUHAUS_SHAPES[Math.floor(getJitter(index + 40) * 5)]}" style="background:${BAUHAUS_COLORS[foreground]}"></div></div>`;
    })}</div>
    <h1 class="mt-6 text-[86px] leading-[.88] font-bold tracking-[-.05em]">form follows<br>friday</h1>
    <p class="mt-9 flex justify-between font-medium"><span>Open studios at the School of Applied Arts</span><span>Free entry</span></p>${drawPaperGrain()}</div>`,
};

const flowerMarket: Design = {
  ...POSTER,
  name: 'flower-market',
  title: 'Flower market risograph',
  savedOn: '10-27',
  tags: ['poster', 'illustration', 'print'],
  isFavorite: true,
  html: `<div class="bg-[#ffd3dc] text-center text-[#0d5c3d]">
    <svg viewBox="0 0 600 840" class="absolute">${drawEach(
      [
        [150, 390, 1, '#ff4a2b'],
        [420, 340, 1.25, '#fffaf0'],
        [300, 560, 0.95, '#ffb400'],
        [500, 590, 0.6, '#ff4a2b'],
        [100, 620, 0.55, '#2b50d8'],
      ],
      ([x, y, scale, color]) => `
      <path d="M${x} ${y}Q${x} 690 300 750" fill="none" stroke="#0d5c3d" stroke-width="9"/>
      <g transform="translate(${x} ${y}) scale(${scale})">${drawTimes(9, (petal) => `<ellipse cy="-62" rx="${23 + getJitter(petal) * 6}" ry="${46 + getJitter(petal + 9) * 9}" fill="${color}" transform="rotate(${petal * 40 + getJitter(petal + 3) * 9})"/>`)}<circle r="29" fill="#0d5c3d"/></g>`,
    )}</svg>
    <h1 class="relative pt-10 font-fraunces text-[88px] leading-[.86] font-black tracking-tight">Marché<br>aux fleurs</h1>
    <p class="absolute inset-x-0 bottom-9 text-lg font-bold tracking-[.16em] uppercase">Tous les dimanches · Quai des Célestins</p>${drawPaperGrain()}</div>`,
};

const clubNight: Design = {
  ...POSTER,
  name: 'club-flyer',
  title: 'Club night flyer',
  savedOn: '08-02',
  tags: ['poster', 'music', 'generative'],
  html: `<div class="bg-[#0a0a0a] text-[#c6ff2e]">
    <svg viewBox="0 0 600 840" class="absolute" fill="none" stroke="currentColor" stroke-width="1.3">${drawTimes(
      54,
      (index) => `
      <ellipse rx="${120 + 46 * Math.sin(index / 4.5)}" ry="62" transform="translate(300 470) scale(.92) rotate(${index * 6.667}) translate(128) rotate(35)"/>`,
    )}</svg>
    <h1 class="absolute top-7 left-8 font-unbounded text-[88px] leading-[.92] font-black tracking-tighter uppercase">Sub<br>Signal</h1>
    <p class="absolute top-9 right-8 text-right font-mono uppercase">Sat 15 Aug<br>23:00 till late</p>
    <div class="absolute inset-x-8 bottom-8 flex justify-between border-t pt-4 font-mono text-lg leading-tight uppercase">
      <p>Vera Null (live)<br>Dot Matrix<br>Oso b2b Kiln</p><p class="text-right">Turbine Hall<br>Dock Road 9<br>No cameras</p></div></div>`,
};

const filmPoster: Design = {
  ...POSTER,
  name: 'film-poster',
  title: 'Film one-sheet',
  savedOn: '03-08',
  tags: ['poster', 'film', 'serif'],
  html: `<div class="bg-[#f2ede2] text-center text-[#14140f]">
    ${drawPhoto('arcade', 'absolute top-9 left-9 h-[590px] w-[528px]')}
    <div class="absolute top-[150px] left-[170px] size-[260px] rounded-full bg-[#ff3d1e] mix-blend-hard-light"></div>
    <h1 class="relative pt-[640px] font-bodoni text-[74px] tracking-tight">The Long <i>Noon</i></h1>
    <p class="text-xs tracking-[.3em] uppercase">A film by Ilse Varga</p>
    <p class="mt-3 font-bodoni italic">In cinemas this September</p></div>`,
};

const swimClub: Design = {
  ...POSTER,
  name: 'lido-poster',
  title: 'Lido season poster',
  savedOn: '10-12',
  tags: ['poster', 'summer', 'playful'],
  html: `<div class="bg-[#ffd92e] text-center text-[#1238c9]">
    <svg viewBox="0 0 600 840" class="absolute"><circle cx="300" cy="470" r="170" fill="#ff4d2e"/>
      ${drawTimes(7, (row) => `<path d="M${row % 2 ? -110 : -50} ${510 + row * 40}${'q60 56 120 0'.repeat(7)}V840H-110Z" fill="${row % 2 ? '#fff8e6' : '#1238c9'}"/>`)}</svg>
    <h1 class="relative -rotate-6 pt-14 font-shrikhand text-[122px] leading-[.88]">Come<br>on in!</h1>
    <p class="absolute inset-x-0 bottom-5 font-bricolage text-xl font-semibold text-[#fff8e6]">Parkside Lido is open daily until September</p>${drawPaperGrain()}</div>`,
};

export const posters: Design[] = [
  jazzFestival,
  concertSeries,
  designSchool,
  flowerMarket,
  clubNight,
  filmPoster,
  swimClub,
];
