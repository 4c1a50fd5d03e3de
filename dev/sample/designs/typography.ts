import type { Design } from '../design';
import { drawEach, drawPaperGrain, drawPhoto } from '../drawing';

const serifSpecimen: Design = {
  name: 'fraunces-specimen',
  title: 'Fraunces specimen',
  savedOn: '12-20',
  tags: ['typography', 'serif'],
  inInbox: true,
  size: [800, 800],
  scale: 1.4,
  html: `<div class="bg-[#0f4433] p-10 font-fraunces text-[#ffd9c2]">
    <p class="flex justify-between font-mono text-sm uppercase"><span>Fraunces</span><span>Soft serif, light to black</span></p>
    ${drawEach(
      [
        ['Cap height', 162],
        ['x-height', 246],
        ['Baseline', 420],
      ],
      ([label, top]) =>
        `<p class="absolute inset-x-10 border-t border-[#ffd9c2]/35 text-right font-mono text-xs" style="top:${top}px">${label}</p>`,
    )}
    <h1 class="absolute top-[106px] text-[368px] leading-none font-semibold tracking-tighter">Ra<i class="font-light text-[#ff8a4c]">g</i></h1>
    <div class="absolute bottom-10 text-[54px] leading-[1.08] tracking-tight"><p class="font-light italic">Quince &amp; marmalade</p><p>Heirloom varieties, 1874</p><p class="font-black">Preserved by hand</p></div></div>`,
};

const displaySpecimen: Design = {
  name: 'unbounded-specimen',
  title: 'Unbounded glyph set',
  savedOn: '06-03',
  tags: ['typography', 'grid'],
  url: 'https://glyphshop.example/specimens/unbounded',
  size: [1000, 680],
  scale: 1.4,
  html: `<div class="grid grid-cols-7 grid-rows-5 gap-px bg-[#151515] font-unbounded text-[#151515] *:grid *:place-items-center">
    <div class="col-span-3 row-span-3 bg-[#2b3dff] text-[190px] font-black tracking-tighter text-white">Aa</div>
    ${drawEach([...'BCDEFGHJKMQRSWZ&?2468'], (glyph, index) => `<div class="text-7xl font-bold ${index % 8 === 6 ? 'bg-[#ff6b3d]' : 'bg-[#f2f0ea]'}">${glyph}</div>`)}
    <h1 class="col-span-5 bg-[#151515] text-[84px] font-bold tracking-tight text-[#f2f0ea]">Unbounded</h1></div>`,
};

const quotation: Design = {
  name: 'wood-type-print',
  title: 'Wood type print',
  savedOn: '02-27',
  tags: ['typography', 'print'],
  url: 'https://glyphshop.example/prints/measure-twice',
  size: [640, 800],
  scale: 1.5,
  html: `<div class="bg-[#f3e9d3] pt-8 text-center font-anton leading-none uppercase">
    <div class="absolute top-[230px] left-[110px] size-[420px] rounded-full bg-[#ffc726]"></div>
    ${drawEach(
      [
        ['Measure', 162, '#17346e'],
        ['twice,', 222, '#ee3d2a'],
        ['kern', 190, '#17346e'],
        ['forever', 142, '#ee3d2a'],
      ],
      ([word, size, color]) =>
        `<p class="relative mix-blend-multiply" style="font-size:${size}px;color:${color}">${word}</p>`,
    )}
    <p class="mt-3 font-mono text-xs tracking-widest">Printed by hand · Edition of 60</p>${drawPaperGrain()}</div>`,
};

const magazineCover: Design = {
  name: 'magazine-cover',
  title: 'Summer issue cover',
  savedOn: '09-12',
  tags: ['editorial', 'serif', 'print'],
  size: [640, 820],
  scale: 1.5,
  isFavorite: true,
  html: `<div class="text-white">${drawPhoto('pool')}
    <div class="absolute inset-0 bg-linear-to-t from-[#04407a] via-transparent via-55% to-[#04407a]/40"></div>
    <h1 class="relative text-center font-bodoni text-[168px] leading-none tracking-tighter">Leisure</h1>
    <div class="absolute bottom-9 left-9 font-bodoni"><p class="text-6xl leading-none text-[#fff27a] italic">The art of<br>doing nothing</p>
      <p class="mt-5 font-sans text-lg leading-snug font-medium">Twelve pools worth the detour<br>A short history of the deck chair<br>Lunch that lasts until dinner</p></div>
    <p class="absolute right-9 bottom-9 text-right font-mono text-sm uppercase">No. 27<br>Summer</p></div>`,
};

const magazineSpread: Design = {
  name: 'magazine-spread',
  title: 'Feature opener spread',
  savedOn: '08-07',
  tags: ['editorial', 'grid', 'serif'],
  size: [1200, 820],
  scale: 1.2,
  inInbox: true,
  html: `<div class="bg-[#232733] p-14"><div class="relative flex h-full bg-[#faf6ee] text-[#1d1814] shadow-2xl">
    ${drawPhoto('dunes', 'h-full w-1/2')}
    <div class="w-1/2 px-12 py-10"><p class="flex justify-between font-mono text-[11px] uppercase"><span>Field notes</span><span>47</span></p>
      <h1 class="mt-10 font-instrument text-[104px] leading-[.84] tracking-tight">The hills<br>that <i class="text-[#d9571c]">walk</i></h1>
      <p class="mt-6 font-fraunces text-xl font-light">A dune moves fifteen meters a year. One village has learned to move with it.</p>
      <div class="mt-9 grid grid-cols-2 gap-6 border-t pt-5 font-fraunces text-[14px] leading-[1.55]">
        <p>Every morning begins with a broom. The sand arrives overnight, fine as flour, and settles along the sills and under the doors. Nobody here speaks of it as an enemy. It is weather, only slower, and you plan around it as sailors plan around the tide. The school has been rebuilt twice, each time a little farther east.</p>
        <p>By late afternoon the wind drops and the whole ridge turns the color of apricots. Children climb it with sheets of cardboard. From the top you can see the roofs of the old street, just showing again after thirty years, and the date palms that somebody had the foresight to plant beyond them.</p></div></div>
    <i class="absolute inset-y-0 left-[44%] w-[12%] bg-[linear-gradient(90deg,#0000,#0005_50%,#0002_51%,#0000)]"></i></div></div>`,
};

const bistroMenu: Design = {
  name: 'bistro-menu',
  title: 'Bistro menu',
  savedOn: '01-10',
  tags: ['print', 'food', 'illustration'],
  size: [560, 790],
  scale: 1.6,
  html: `<div class="bg-[#fbf4e4] p-6 text-[#1c3faa]"><div class="h-full border-4 border-double px-9 pt-7 text-center">
    <h1 class="font-shrikhand text-7xl text-[#e0391f]">Sardinha</h1><p class="mt-1 text-xs tracking-[.3em] uppercase">Tasca e vinhos · Desde 1962</p>
    <svg viewBox="0 0 400 200" class="my-5" fill="currentColor">${drawEach(
      ['translate(20 36)', 'translate(380 100) scale(-1 1)', 'translate(20 164)'],
      (transform) => `
      <g transform="${transform}"><path d="M0 0Q90-52 305-6L360-28 342 0 360 28 305 6Q90 52 0 0"/><circle cx="36" cy="-3" r="5" fill="#fbf4e4"/><path d="M62-17Q76 0 62 17" fill="none" stroke="#fbf4e4" stroke-width="3"/><path d="M92 0H280" stroke="#fbf4e4" stroke-width="6" stroke-dasharray="0 16" stroke-linecap="round"/></g>`,
    )}</svg>
    ${drawEach(
      [
        ['Pão e azeitonas', 'Cornbread, cracked olives', 4],
        ['Sardinhas na brasa', 'Charcoal sardines, roast peppers', 12],
        ['Amêijoas à Bulhão Pato', 'Clams, garlic, coriander', 15],
        ['Arroz de polvo', 'Octopus rice for two', 28],
        ['Pudim de limão', 'Lemon custard, burnt sugar', 6],
      ],
      ([dish, description, price]) => `
      <div class="mt-4 text-left"><p class="flex items-baseline gap-3 font-fraunces text-2xl"><span>${dish}</span><i class="grow border-b-2 border-dotted"></i><span>${price}</span></p><p class="text-sm opacity-75">${description}</p></div>`,
    )}</div>${drawPaperGrain()}</div>`,
};

export const typography: Design[] = [
  serifSpecimen,
  displaySpecimen,
  quotation,
  magazineCover,
  magazineSpread,
  bistroMenu,
];
