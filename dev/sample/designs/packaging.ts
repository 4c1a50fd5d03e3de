import type { Design } from '../design';
import { drawEach, drawPaperGrain, drawPhoto, drawTimes } from '../drawing';

const coffeeBags: Design = {
  name: 'coffee-bags',
  title: 'Coffee bag range',
  savedOn: '12-15',
  tags: ['packaging', 'branding', 'geometric'],
  boards: ['Moodboard'],
  size: [1000, 750],
  scale: 1.3,
  html: `<div class="flex items-end justify-center gap-9 bg-linear-to-b from-[#e9cfae] from-76% to-[#dab68c] to-76% pb-24">
    ${drawEach(
      [
        ['#13245a', '#ff7a33', 'Huila', 'Plum, cocoa, cane sugar'],
        ['#ee5a22', '#fbeed8', 'Sidama', 'Apricot, jasmine, honey'],
        ['#fbeed8', '#13245a', 'Nyeri', 'Blackcurrant, lime, fig'],
      ],
      ([paper, ink, origin, notes], index) => `
      <div class="drop-shadow-[34px_10px_12px_#5a2f1466]"><div class="relative h-[500px] w-[250px] px-6 pt-16 [clip-path:polygon(0_0,100%_0,100%_9%,98%_16%,100%_97%,97%_100%,3%_100%,0_97%,2%_16%,0_9%)]" style="background:${paper};color:${ink}">
        <i class="absolute inset-x-0 top-0 h-9 border-b border-black/20 bg-[repeating-linear-gradient(90deg,#0002_0_1px,#0000_1px_4px)]"></i>
        <h2 class="font-fraunces text-[43px] font-semibold tracking-tight">Daybreak</h2>
        <svg viewBox="0 0 200 210" class="mt-4" fill="currentColor"><circle cx="100" cy="${140 - index * 32}" r="70"/><rect y="140" width="200" height="70" fill="${paper}"/>${drawTimes(5, (line) => `<rect x="${line * 16}" y="${144 + line * 13}" width="${200 - line * 32}" height="5"/>`)}</svg>
        <p class="mt-5 font-fraunces text-3xl">${origin}</p><p class="text-sm">${notes}</p><p class="mt-2 font-mono text-[10px] uppercase">Whole bean · 250 g</p>
        <i class="absolute inset-0 bg-[linear-gradient(95deg,#0002,#fff3_10%,#0000_34%,#0000_76%,#0004)]"></i></div></div>`,
    )}${drawPaperGrain()}</div>`,
};

const sodaCans: Design = {
  name: 'soda-cans',
  title: 'Sparkling soda cans',
  savedOn: '07-28',
  tags: ['packaging', 'playful', 'summer'],
  inInbox: true,
  size: [800, 800],
  scale: 1.4,
  html: `<div class="flex items-center justify-center gap-5 bg-[#ff9fbd]">
    ${drawEach(
      [
        ['#ffd21f', '#0b6b45', 'Yuzu &amp; mint'],
        ['#e8262b', '#fff2dc', 'Blood orange'],
        ['#0b6b45', '#ffb9cf', 'Pink guava'],
      ],
      ([paint, ink, flavor], index) => `
      <div class="w-[210px] drop-shadow-[22px_28px_12px_#a0204a66]" style="rotate:${index * 7 - 7}deg;translate:0 ${index === 1 ? -44 : 20}px">
        <div class="mx-4 h-3 rounded bg-[linear-gradient(90deg,#888,#fff_25%,#aaa_60%,#666)]"></div>
        <div class="relative h-[450px] overflow-hidden rounded-[24px_24px_18px_18px/40px_40px_18px_18px] pt-14 text-center" style="background:${paint};color:${ink}">
          <h2 class="-rotate-8 font-shrikhand text-[66px]">Fizzo</h2>
          <svg viewBox="-50 -50 100 100" class="mx-auto mt-3 size-44" fill="currentColor"><circle r="47" fill="none" stroke="currentColor" stroke-width="5"/>${drawTimes(9, (wedge) => `<path d="M0-6L-11-37Q0-43 11-37Z" transform="rotate(${wedge * 40})"/>`)}</svg>
          <p class="mt-5 font-bricolage text-2xl font-extrabold">${flavor}</p><p class="text-xs">Sparkling soda · 330 ml</p>
          <i class="absolute inset-0 bg-[linear-gradient(90deg,#0004,#0000_10%,#fff7_19%,#0000_30%,#0000_66%,#0005_93%,#0002)]"></i></div>
        <div class="mx-3.5 h-3 rounded-b-xl bg-[linear-gradient(90deg,#777,#eee_25%,#999_60%,#555)]"></div></div>`,
    )}</div>`,
};

const recordSleeve: Design = {
  name: 'record-sleeve',
  title: 'Record sleeve',
  savedOn: '04-02',
  tags: ['packaging', 'music'],
  size: [1000, 700],
  scale: 1.3,
  html: `<div class="bg-[#d8dcd6]">
    <div class="absolute top-[95px] left-[410px] grid size-[510px] place-items-center rounded-full bg-[conic-gradient(#0000_10%,#fff3_15%,#0000_21%_60%,#fff3_65%,#0000_71%),repeating-radial-gradient(#0c0c0c_0_2px,#1e1e1e_3px_4px)] shadow-2xl">
      <div class="grid size-44 place-items-center rounded-full bg-[#ff8d6b]"><i class="size-3 rounded-full bg-[#d8dcd6]"></i></div></div>
    <div class="absolute top-20 left-20 size-[540px] text-white shadow-[10px_14px_30px_#0006]">${drawPhoto('shoreline')}
      <h1 class="relative p-8 font-tight text-7xl leading-[.9] font-light tracking-tighter">Slack<br>Water</h1>
      <p class="absolute right-8 bottom-7 text-right font-mono text-sm text-[#0a4a5c] uppercase">Nine pieces for piano<br>Teodor Aalto</p></div></div>`,
};

const brandSheet: Design = {
  name: 'brand-sheet',
  title: 'Olive oil brand guidelines',
  savedOn: '04-17',
  tags: ['branding', 'serif', 'grid'],
  url: 'https://www.are.na/tearsheet-sample/olive-oil-identity',
  size: [1000, 750],
  scale: 1.3,
  html: `<div class="grid grid-cols-5 grid-rows-5 gap-3 bg-[#f6f1df] p-3 text-[#f6f1df]">
    <div class="col-span-3 row-span-3 grid place-content-center bg-[#33421c] text-center"><h1 class="font-instrument text-[150px] leading-none">Verdial</h1><p class="tracking-[.3em] uppercase">First cold pressing</p></div>
    <svg viewBox="-100 -110 200 220" class="col-span-2 row-span-3 size-full bg-[#cdd04a]" fill="#33421c"><g transform="rotate(24)"><path d="M0-50V95" stroke="#33421c" stroke-width="3"/>
      ${drawTimes(7, (leaf) => `<path d="M0 0Q-17-30 0-62 17-30 0 0" transform="translate(0 ${leaf * 17 - 42}) rotate(${leaf ? (leaf % 2 ? 48 : -48) : 0})"/>`)}<ellipse cx="19" cy="72" rx="12" ry="16" fill="#5b2338"/></g></svg>
    ${drawPhoto('farmland', 'col-span-2 row-span-2 size-full')}
    ${drawEach(
      [
        ['Kalamata', '#5B2338'],
        ['Terracotta', '#C8622F'],
        ['Grove', '#6F8232'],
      ],
      ([name, hex]) => `
      <div class="row-span-2 flex flex-col justify-between p-5" style="background:${hex}"><p class="font-instrument text-3xl">${name}</p><p class="font-mono text-sm">${hex}</p></div>`,
    )}</div>`,
};

export const packaging: Design[] = [coffeeBags, sodaCans, recordSleeve, brandSheet];
