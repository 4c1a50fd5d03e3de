import type { Design } from '../design';
import { drawEach, drawIcon, drawPhoto, drawSiteHeader, drawTimes } from '../drawing';

const DESKTOP: Pick<Design, 'size' | 'scale'> = { size: [1280, 800], scale: 1.125 };

const architectureStudio: Design = {
  ...DESKTOP,
  name: 'architecture-site',
  title: 'Casa Rosa, Atelier Sul',
  savedOn: '09-21',
  tags: ['landing page', 'architecture', 'serif'],
  url: 'https://ateliersul.example/work/casa-rosa',
  html: `<div class="bg-[#f6efe6] font-tight text-[#2a1512]">
    ${drawSiteHeader('<b class="text-xl tracking-tight">Atelier Sul</b>', ['Work', 'Practice', 'Journal'], 'Contact', 'border')}
    ${drawPhoto('pink-stairs', 'absolute top-28 right-14 h-[640px] w-[520px]')}
    <h1 class="relative mt-4 ml-12 font-instrument text-[148px] leading-[.88] tracking-tight">Houses<br>built <i>around</i><br>the light</h1>
    <div class="absolute bottom-12 left-14 flex items-end gap-7">${drawPhoto('arcade', 'h-40 w-32')}
      <div class="w-96"><p class="font-mono text-sm uppercase">Casa Rosa · Algarve, 2026</p><p class="mt-3 text-xl leading-snug">A courtyard house in pigmented lime, with one stair that follows the sun from breakfast to dusk.</p></div></div></div>`,
};

const developerTool: Design = {
  ...DESKTOP,
  name: 'deploy-site',
  title: 'Orbital: previews for every branch',
  savedOn: '08-19',
  tags: ['landing page', 'dark mode'],
  url: 'https://www.are.na/tearsheet-sample/dark-landing-pages',
  html: `<div class="bg-[#07061a] text-center font-tight text-white">
    <div class="absolute inset-0 bg-[radial-gradient(circle_at_50%_1560px,#07061a_960px,#2a1790_1070px,#f0e6ff_1100px,#9468ff_1112px,#4326d9_1170px,#1a1066_1290px,#07061a_1500px)]"></div>
    ${drawSiteHeader(`<b class="flex items-center gap-2 text-xl">${drawIcon('orbit', 'size-6')}Orbital</b>`, ['Product', 'Docs', 'Pricing', 'Changelog'], 'Start free', 'rounded-full bg-white text-black')}
    <h1 class="relative mt-12 text-[96px] leading-[.95] font-medium tracking-[-.04em]">Every branch,<br>live in seconds</h1>
    <p class="relative mt-6 text-xl opacity-70">Preview environments with a real database, gone when you merge.</p>
    <div class="relative mx-auto mt-28 h-96 w-[700px] rounded-2xl border border-white/20 bg-[#0e0c26]/85 p-7 text-left font-mono text-lg leading-9 backdrop-blur">
      <div class="mb-4 flex gap-2">${drawTimes(3, () => '<i class="size-3 rounded-full bg-white/25"></i>')}</div><p>$ orbital deploy new-checkout</p>
      ${drawEach(['Built 214 modules in 3.1 s', 'Cloned database from staging', 'Ready at new-checkout.orbital.example'], (line) => `<p class="flex items-center gap-3 text-[#b9a8ff]">${drawIcon('check', 'size-5 text-emerald-300')}${line}</p>`)}</div></div>`,
};

const PLANS = [
  {
    name: 'Solo',
    price: '€0',
    paint: '#ffffff',
    features: ['Three projects', 'Unlimited guests', '7-day history'],
  },
  {
    name: 'Studio',
    price: '€14',
    paint: '#ffd84a',
    features: ['Unlimited projects', 'Client approvals', 'Shared calendar'],
  },
  {
    name: 'Agency',
    price: '€32',
    paint: '#ffc2dd',
    features: ['Single sign-on', 'Custom contracts', 'Priority support'],
  },
];

const pricingPage: Design = {
  ...DESKTOP,
  name: 'pricing-page',
  title: 'Pricing table, three plans',
  savedOn: '12-02',
  tags: ['pricing', 'cards', 'playful'],
  inInbox: true,
  html: `<div class="bg-[#a8e6cb] font-bricolage text-[#11201a]">
    ${drawSiteHeader('<b class="text-3xl font-extrabold tracking-tight">tandem</b>', ['Features', 'Pricing', 'Stories'], 'Sign in', 'rounded-full border-2 font-semibold')}
    <h1 class="text-center text-[84px] leading-none font-extrabold tracking-tighter">Pricing that fits the team</h1>
    <div class="mt-14 flex gap-8 px-24">${drawEach(
      PLANS,
      ({ name, price, paint, features }, index) => `
      <div class="flex-1 rounded-3xl border-[3px] p-8 shadow-[8px_8px_0]" style="background:${paint};rotate:${index === 1 ? -2 : 0}deg">
        <h2 class="text-3xl font-extrabold">${name}</h2><p class="mt-3 text-8xl font-extrabold tracking-tighter">${price}</p><p class="mb-6">per person, per month</p>
        ${drawEach(features, (feature) => `<p class="mt-3 flex items-center gap-3 text-xl">${drawIcon('circle-check')}${feature}</p>`)}
        <p class="mt-8 rounded-full bg-[#11201a] py-4 text-center text-lg font-semibold text-white">Choose ${name}</p></div>`,
    )}</div></div>`,
};

const synthesizer: Design = {
  ...DESKTOP,
  name: 'synth-site',
  title: 'Pocket synthesizer product page',
  savedOn: '11-01',
  tags: ['landing page', 'music', 'minimal'],
  url: 'https://www.are.na/tearsheet-sample/product-pages',
  isFavorite: true,
  html: `<div class="bg-[#dedfdc] font-tight text-[#161616]">
    ${drawSiteHeader('<b class="font-mono text-xl">kilohertz</b>', ['instruments', 'sounds', 'support'], 'buy for €349', 'bg-[#ff5214] text-white')}
    <h1 class="px-14 text-[104px] leading-none font-light tracking-[-.05em]">a studio for your pocket</h1>
    <div class="mx-auto mt-14 w-[1040px] rounded-[30px] bg-[#f3f3f0] p-7 shadow-[inset_0_-6px_0_#0002,0_40px_50px_-10px_#0005]">
      <div class="flex items-center justify-between"><div class="size-36 bg-[radial-gradient(#222_2.5px,#0000_3px)] bg-size-[12px_12px]"></div>
        <div class="h-36 w-72 rounded-lg bg-[#111] p-3 font-mono text-sm text-white"><p class="flex justify-between"><span>warm pad</span><span>112 bpm</span></p>
          <svg viewBox="0 0 264 100"><polyline fill="none" stroke="#ff5214" stroke-width="3" points="${drawTimes(132, (index) => `${index * 2},${52 + 38 * Math.sin(index / 3) * Math.sin(index / 42)} `)}"/></svg></div>
        ${drawEach(
          [
            ['tone', '#1e5bff'],
            ['shape', '#12a66a'],
            ['echo', '#ffc21a'],
            ['drive', '#ff5214'],
          ],
          ([label, color], index) => `
          <div class="text-center font-mono text-sm"><div class="mb-3 size-24 rounded-full shadow-[inset_0_3px_3px_#fff7,0_10px_12px_#0005]" style="background:${color}"><div class="size-full pt-2" style="rotate:${index * 65 - 80}deg"><i class="mx-auto block h-7 w-1.5 rounded bg-white"></i></div></div>${label}</div>`,
        )}</div>
      <div class="mt-6 grid grid-cols-12 gap-1 rounded-xl bg-[#222] p-1">${drawTimes(24, (index) => `<div class="grid place-items-center rounded-lg bg-[#e9e9e5] ${index < 12 ? 'h-20' : 'h-32'}"><i class="h-4/5 w-4/5 rounded-full shadow-[0_3px_5px_#0004,inset_0_2px_1px_#fff8] ${[1, 2, 4, 5, 6, 8, 9].includes(index) ? 'bg-[#222]' : index === 11 ? 'bg-[#ff5214]' : 'bg-[#f6f6f3]'}"></i></div>`)}</div></div></div>`,
};

const ROUTES = [
  {
    photo: 'alpenglow',
    name: 'The High Traverse',
    details: '7 days · 94 km · Demanding',
    summary:
      'Hut to hut beneath the north faces, with two glacier crossings and one very early start.',
  },
  {
    photo: 'slot-canyon',
    name: 'Red Rock Narrows',
    details: '4 days · 46 km · Moderate',
    summary:
      'Wade the sandstone corridors by day and sleep on the rim under the darkest sky we know.',
  },
  {
    photo: 'shoreline',
    name: 'Atlantic Edge',
    details: '5 days · 71 km · Easy',
    summary: 'Cliff paths, empty beaches and a grilled sardine at the end of every single stage.',
  },
];

const tallPage: Design = {
  name: 'walking-tours-page',
  title: 'Walking tours, full page',
  savedOn: '07-01',
  tags: ['landing page', 'travel', 'serif'],
  size: [800, 4800],
  scale: 1.125,
  html: `<div class="flex flex-col bg-[#f5f0e4] text-[#14291f]">
    <section class="relative h-[1000px] shrink-0">${drawPhoto('fog-forest')}
      <div class="absolute inset-0 bg-linear-to-b from-[#f5f0e4]/70 to-transparent to-65%"></div>
      ${drawSiteHeader('<b class="font-fraunces text-2xl">Farther</b>', ['Routes', 'Guides'], 'Book a walk', 'rounded-full bg-[#14291f] text-white')}
      <h1 class="relative px-14 pt-6 font-fraunces text-[116px] leading-[.92] font-light tracking-tighter">Take the<br><i>long way</i><br>round</h1>
      <p class="absolute bottom-14 left-14 w-[440px] text-2xl text-white">Small-group walks through wild country, led by people who live there.</p></section>
    <section class="px-14 py-24"><p class="font-fraunces text-[44px] leading-tight font-light">We plan the route, carry the bags and book the table. You put one foot in front of the other.</p>
      <div class="mt-14 flex justify-between border-t pt-6">${drawEach(
        [
          ['38', 'routes'],
          ['8', 'walkers at most'],
          ['12', 'years on foot'],
        ],
        ([value, label]) =>
          `<div><p class="font-fraunces text-7xl text-[#c9531f]">${value}</p><p class="text-lg">${label}</p></div>`,
      )}</div></section>
    ${drawEach(
      ROUTES,
      ({ photo, name, details, summary }, index) => `
      <section class="flex items-end gap-9 px-14 pb-16 ${index === 1 ? 'flex-row-reverse' : ''}">${drawPhoto(photo, 'h-[470px] w-[370px] shrink-0 rounded-t-full')}
        <div><p class="font-mono text-xs uppercase">${details}</p><h2 class="my-4 font-fraunces text-5xl">${name}</h2><p class="text-lg">${summary}</p><p class="mt-5 font-bold underline underline-offset-8">See the itinerary</p></div></section>`,
    )}
    <section class="relative grid h-[520px] shrink-0 px-20 pt-16 text-center text-white">${drawPhoto('lilac-lake')}
      <div class="relative"><p class="font-fraunces text-[42px] leading-tight font-light italic">“By the third morning I had stopped reaching for my phone.”</p><p class="mt-4">Noor, walked in June</p></div></section>
    <section class="px-14 py-20"><h2 class="mb-8 font-fraunces text-5xl">Before you lace up</h2>
      ${drawEach(['How fit do I need to be?', 'Can I come on my own?', 'What happens when it rains?', 'Which boots should I bring?'], (question) => `<p class="flex items-center justify-between border-t border-black/20 py-5 text-2xl">${question}${drawIcon('plus')}</p>`)}</section>
    <footer class="flex grow flex-col justify-between bg-[#14291f] p-14 text-[#f5f0e4]"><h2 class="font-fraunces text-6xl font-light">One letter a season,<br>with new routes first.</h2>
      <p class="flex items-center justify-between rounded-full border p-2 pl-7 text-lg"><span>Your email</span><b class="rounded-full bg-[#f0a23c] px-7 py-3 text-[#14291f]">Subscribe</b></p>
      <p class="opacity-60">Farther Walking Company · Privacy · Booking terms</p></footer></div>`,
};

export const websites: Design[] = [
  architectureStudio,
  developerTool,
  pricingPage,
  synthesizer,
  tallPage,
];
