import type { Design } from '../design';
import { drawEach, drawIcon, drawPhoneScreen, drawPhoto, drawTimes, getJitter } from '../drawing';

const weather: Design = {
  name: 'weather-app',
  title: 'Weather, hourly forecast',
  savedOn: '12-28',
  tags: ['weather', 'glass'],
  boards: ['Mobile UI'],
  isFavorite: true,
  ...drawPhoneScreen(
    'bg-[#17306e] text-white',
    `
    <div class="mt-2 flex justify-between">${drawIcon('menu')}<b class="text-lg font-medium">Bergen</b>${drawIcon('plus')}</div>
    <p class="mt-8 pl-8 text-center font-tight text-[132px] leading-none font-light tracking-tight">14°</p>
    <p class="text-center text-xl">Mist clearing by noon</p>
    <p class="mt-1 text-center opacity-75">High 17° · Low 9°</p>
    <div class="mt-auto flex justify-between rounded-3xl bg-white/15 p-5 backdrop-blur-xl">
      ${drawEach(
        [
          ['Now', 'cloud-fog', 14],
          ['11', 'cloud', 15],
          ['12', 'cloud-sun', 16],
          ['13', 'sun', 17],
          ['14', 'sun', 17],
        ],
        ([hour, icon, degrees]) => `
        <div class="flex flex-col items-center gap-2.5"><span class="text-sm opacity-75">${hour}</span>${drawIcon(`${icon}`, 'size-6')}<b>${degrees}°</b></div>`,
      )}
    </div>
    <div class="mt-3 space-y-4 rounded-3xl bg-white/10 p-5 backdrop-blur-xl">
      <p class="text-xs tracking-widest uppercase opacity-70">Daily forecast</p>
      ${drawEach(
        ['Tuesday', 'Wednesday', 'Thursday'],
        (day, index) => `
        <div class="flex items-center gap-3"><span class="w-24">${day}</span>${drawIcon(index === 1 ? 'cloud-rain' : 'sun')}
          <div class="h-1.5 grow rounded-full bg-white/15"><div class="h-full w-3/5 rounded-full bg-linear-to-r from-sky-300 to-amber-300" style="margin-left:${[24, 4, 36][index]}%"></div></div>
          <b class="w-7">${[16, 12, 19][index]}°</b></div>`,
      )}
    </div>`,
    `${drawPhoto('blue-ridges')}<div class="absolute inset-0 bg-linear-to-b from-[#173a94] via-[#2a55b8]/70 via-35% to-transparent"></div>`,
  ),
};

const musicPlayer: Design = {
  name: 'music-player',
  title: 'Now playing',
  savedOn: '11-22',
  tags: ['music', 'dark mode'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-linear-to-b from-[#6b0b17] to-[#160306] font-tight text-white',
    `
    <div class="mt-2 flex items-center justify-between">${drawIcon('chevron-down', 'size-6')}<span class="text-xs tracking-[.2em] uppercase opacity-70">Late night radio</span>${drawIcon('ellipsis')}</div>
    <div class="relative mt-8 aspect-square overflow-hidden rounded-xl shadow-2xl">${drawPhoto('crimson-silk')}
      <p class="absolute bottom-5 left-6 font-instrument text-7xl leading-[.85] italic">Velvet<br>Hours</p></div>
    <div class="mt-8 flex items-center justify-between"><div><p class="text-2xl font-bold">Slow Burn</p><p class="text-lg opacity-60">Odile Marsh Trio</p></div>${drawIcon('heart', 'size-7 fill-current text-[#ff6a5c]')}</div>
    <div class="mt-7 flex h-12 items-center gap-[3px]">${drawTimes(56, (index) => `<i class="grow rounded-full ${index < 23 ? 'bg-[#ff6a5c]' : 'bg-white/25'}" style="height:${20 + getJitter(index) * 80}%"></i>`)}</div>
    <div class="mt-2 flex justify-between text-xs opacity-60"><span>1:48</span><span>4:21</span></div>
    <div class="my-auto flex items-center justify-between">${drawIcon('shuffle')}${drawIcon('skip-back', 'size-8 fill-current')}
      <div class="grid size-20 place-items-center rounded-full bg-white text-[#2a050a]">${drawIcon('pause', 'size-8 fill-current')}</div>
      ${drawIcon('skip-forward', 'size-8 fill-current')}${drawIcon('repeat')}</div>`,
  ),
};

const recipe: Design = {
  name: 'recipe-app',
  title: 'Recipe detail',
  savedOn: '07-23',
  tags: ['food', 'serif'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#fff8ec] text-white',
    `
    <div class="flex justify-between">${drawIcon('arrow-left', 'size-6')}${drawIcon('bookmark', 'size-6')}</div>
    <div class="mt-[300px] flex grow flex-col text-[#2b1a0e]">
      <p class="text-xs font-bold tracking-widest text-[#d4500c] uppercase">Winter baking</p>
      <h1 class="mt-2 font-fraunces text-[38px] leading-[1.02] font-semibold tracking-tight">Whole orange &amp; almond cake</h1>
      <div class="mt-4 flex gap-5 text-sm">${drawEach(
        [
          ['clock', '1 h 20 min'],
          ['users', 'Serves 8'],
          ['star', '4.9'],
        ],
        ([icon, label]) =>
          `<span class="flex items-center gap-1.5">${drawIcon(`${icon}`, 'size-4')}${label}</span>`,
      )}</div>
      <div class="mt-4">${drawEach(
        [
          ['Navel oranges', '2 large'],
          ['Ground almonds', '250 g'],
          ['Eggs', '6'],
          ['Cardamom pods', '4'],
        ],
        ([ingredient, amount]) => `
        <p class="flex justify-between border-t border-black/10 py-2.5"><span>${ingredient}</span><b>${amount}</b></p>`,
      )}</div>
      <p class="mt-auto rounded-full bg-[#f2680f] py-4 text-center font-bold text-white">Start cooking</p></div>`,
    drawPhoto('oranges', 'absolute h-[356px] w-full'),
  ),
};

const sleepOnboarding: Design = {
  name: 'sleep-onboarding',
  title: 'Sleep app welcome screen',
  savedOn: '09-17',
  tags: ['onboarding', 'serif'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'text-white',
    `
    <p class="text-right opacity-80">Skip</p>
    <h1 class="mt-auto font-instrument text-[64px] leading-[.92]">Put the day<br><i>down gently.</i></h1>
    <p class="mt-4 text-lg opacity-80">Ten-minute stories and soundscapes that end when you fall asleep.</p>
    <div class="my-7 flex gap-1.5"><i class="h-1.5 w-7 rounded-full bg-white"></i>${drawTimes(2, () => '<i class="size-1.5 rounded-full bg-white/40"></i>')}</div>
    <p class="rounded-2xl bg-white py-4 text-center font-bold text-[#33286b]">Get started</p>
    <p class="mt-4 mb-2 text-center text-sm opacity-80">I already have an account</p>`,
    `${drawPhoto('cloud-sea', 'absolute h-3/4 w-full object-[20%]')}<div class="absolute inset-0 bg-linear-to-t from-[#2b2166] from-27% to-transparent to-62%"></div>`,
  ),
};

const plantOnboarding: Design = {
  name: 'plant-onboarding',
  title: 'Plant care quiz',
  savedOn: '12-09',
  tags: ['onboarding', 'illustration'],
  boards: ['Mobile UI'],
  inInbox: true,
  ...drawPhoneScreen(
    'bg-[#dcedc2] font-bricolage text-[#12382a]',
    `
    <div class="mt-2 flex items-center gap-4">${drawIcon('arrow-left')}<div class="h-2 grow rounded-full bg-black/10"><div class="h-2 w-1/2 rounded-full bg-current"></div></div><span class="text-sm">2 of 4</span></div>
    <svg viewBox="0 0 340 290" class="mt-3"><circle cx="255" cy="72" r="52" fill="#ffcf3f"/>
      ${drawEach(
        [-68, 62, -42, 36, -16, 10],
        (
          angle,
          index,
        ) => `<g transform="translate(170 222) rotate(${angle}) scale(${0.72 + index * 0.06})">
        <path d="M0-50C-46-90-34-160 0-205 34-160 46-90 0-50" fill="${['#12382a', '#2f7d4f', '#57a55f'][index % 3]}"/><path d="M0 0V-60" stroke="#12382a" stroke-width="4"/><path d="M0-56V-180M0-85l-18-22M0-105l18-22M0-125l-14-20" stroke="#dcedc2" stroke-width="1.5"/></g>`,
      )}
      <path d="M122 216h96l-12 72h-72z" fill="#e2683c"/><rect x="115" y="206" width="110" height="22" rx="4" fill="#f08252"/></svg>
    <h1 class="mt-5 text-4xl leading-none font-extrabold tracking-tight">How much light does it get?</h1>
    <div class="mt-5 space-y-2">${drawEach(
      [
        ['sun', 'Direct sun'],
        ['cloud-sun', 'Bright, indirect'],
        ['cloud', 'Mostly shade'],
      ],
      ([icon, label], index) => `
      <p class="flex items-center gap-3 rounded-2xl border-2 p-4 font-semibold ${index === 1 ? 'bg-white' : 'border-transparent bg-white/45'}">${drawIcon(`${icon}`)}<span class="grow">${label}</span>${index === 1 ? drawIcon('circle-check') : ''}</p>`,
    )}</div>
    <p class="mt-auto rounded-2xl bg-[#12382a] py-4 text-center font-semibold text-white">Continue</p>`,
  ),
};

const languageOnboarding: Design = {
  name: 'language-onboarding',
  title: 'Language app welcome',
  savedOn: '06-11',
  tags: ['onboarding', 'playful'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#6c3cf0] font-bricolage text-white',
    `
    <div class="mt-6 flex flex-col gap-1 text-[44px] leading-none font-extrabold text-[#1d0f4a]">
      ${drawEach(
        [
          ['Olá!', '-rotate-6 self-start bg-[#ffd43b] rounded-bl-md'],
          ['Grüß dich', 'rotate-3 self-end bg-[#ff9ecb] rounded-br-md'],
          ['Ça va?', '-rotate-3 ml-4 self-start bg-white rounded-bl-md'],
          ['Merhaba', 'rotate-6 self-end bg-[#7df0c0] rounded-br-md'],
        ],
        ([greeting, classes]) => `
        <p class="rounded-[40px] px-8 py-6 ${classes}">${greeting}</p>`,
      )}</div>
    <h1 class="mt-auto text-[46px] leading-[.95] font-extrabold tracking-tight">Speak from the very first day</h1>
    <p class="mt-4 text-lg opacity-85">Five-minute conversations with people who are learning your language, too.</p>
    <p class="mt-7 mb-4 rounded-2xl bg-[#ffd43b] py-4 text-center text-lg font-extrabold text-[#1d0f4a] shadow-[0_5px_0_#c79a00]">Choose a language</p>`,
  ),
};

const travel: Design = {
  name: 'travel-app',
  title: 'Cabin search results',
  savedOn: '04-09',
  tags: ['travel', 'cards'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-white text-[#15201c]',
    `
    <h1 class="mt-3 font-fraunces text-4xl tracking-tight">Somewhere quiet</h1>
    <p class="mt-4 flex items-center gap-3 rounded-full bg-[#f0f2ee] px-5 py-3.5">${drawIcon('search')}Norway · 12–15 May · 2 guests</p>
    <div class="mt-4 flex gap-2 text-sm">${drawEach(['Cabins', 'Coast', 'Sauna', 'Off-grid'], (label, index) => `<span class="rounded-full px-4 py-2 ${index ? 'border border-black/15' : 'bg-[#15201c] text-white'}">${label}</span>`)}</div>
    ${drawEach(
      [
        ['fog-forest', 'Treetop hut, Finnskogen', '€142 a night'],
        ['aurora', 'Boathouse, Senja', '€188 a night'],
      ],
      ([photo, stay, price]) => `
      <div class="relative mt-4">${drawPhoto(`${photo}`, 'h-[212px] w-full rounded-2xl')}<i class="absolute top-3 right-3 rounded-full bg-white p-2">${drawIcon('heart', 'size-4')}</i>
        <p class="mt-2 flex justify-between"><b>${stay}</b><span class="opacity-60">${price}</span></p></div>`,
    )}
    <div class="mt-auto flex justify-around">${drawEach(['compass', 'map', 'heart', 'user'], (icon, index) => drawIcon(icon, `size-6 ${index ? 'opacity-35' : ''}`))}</div>`,
  ),
};

export const lifestyleApps: Design[] = [
  weather,
  musicPlayer,
  recipe,
  sleepOnboarding,
  plantOnboarding,
  languageOnboarding,
  travel,
];
