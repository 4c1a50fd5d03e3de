import type { Design } from '../design';
import { drawPhoto, drawTimes } from '../drawing';

// The video ids are invalid on their sites, so that no link names a real video.
const COVER: Pick<Design, 'size'> = { size: [1280, 720] };

const shortFilm: Design = {
  ...COVER,
  name: 'night-bus-cover',
  title: 'Night Bus, a short film',
  savedOn: '12-11',
  tags: ['film', 'night'],
  inInbox: true,
  url: 'https://vimeo.com/900000000001',
  html: `<div class="grid place-content-center text-center text-[#ffe9a8]">${drawPhoto('city-bokeh')}
    <h1 class="relative font-instrument text-[230px] leading-none italic">Night Bus</h1>
    <p class="relative mt-14 text-2xl tracking-[.4em] uppercase">Eleven stops, one conversation</p></div>`,
};

const easingLesson: Design = {
  ...COVER,
  name: 'easing-cover',
  title: 'Easing curves, explained',
  savedOn: '10-08',
  tags: ['motion', 'tutorial'],
  url: 'https://www.youtube.com/watch?v=sample-ease',
  html: `<div class="bg-[#1a36e8] bg-[linear-gradient(#fff2_1px,#0000_0),linear-gradient(90deg,#fff2_1px,#0000_0)] bg-size-[80px_80px] text-white">
    <svg viewBox="0 0 1280 720" class="absolute" fill="none" stroke="#fff" stroke-width="4"><path d="M640 560C1040 560 800 160 1200 160" stroke="#ffe03a" stroke-width="18" stroke-linecap="round"/><path d="M640 560H1040M1200 160H800"/>
      <g fill="#ff6aa8"><circle cx="1040" cy="560" r="22"/><circle cx="800" cy="160" r="22"/></g>
      ${drawTimes(9, (frame) => `<circle cx="${110 + 400 * (1 - (1 - frame / 8) ** 2)}" cy="560" r="32" fill="#fff" stroke="none" opacity="${0.15 + (frame / 8) ** 3}"/>`)}</svg>
    <h1 class="relative p-20 font-bricolage text-[124px] leading-[.96] font-extrabold tracking-tighter">Why good<br>motion<br>slows down</h1></div>`,
};

const gradingLesson: Design = {
  ...COVER,
  name: 'grading-cover',
  title: 'Color grading a sunset',
  savedOn: '07-11',
  tags: ['film', 'tutorial', 'golden hour'],
  url: 'https://www.youtube.com/watch?v=sample-tone',
  html: `<div class="font-tight text-white">${drawPhoto('golden-sea')}
    <div class="absolute inset-y-0 w-[46%] border-r-4 backdrop-contrast-60 backdrop-saturate-25"></div>
    <p class="absolute inset-x-14 top-12 flex justify-between font-mono text-3xl uppercase"><span>Before</span><span>After</span></p>
    <h1 class="absolute bottom-10 left-14 font-anton text-[170px] leading-none uppercase">Grade the light</h1></div>`,
};

export const videoCovers: Design[] = [shortFilm, easingLesson, gradingLesson];
