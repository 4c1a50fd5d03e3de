import type { Design } from '../design';
import {
  drawEach,
  drawIcon,
  drawLineChart,
  drawPhoneScreen,
  drawPhoto,
  drawRing,
  drawTimes,
  getJitter,
} from '../drawing';

const banking: Design = {
  name: 'banking-app',
  title: 'Savings overview',
  savedOn: '11-04',
  tags: ['finance', 'charts', 'dark mode'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#0d100c] font-tight text-white',
    `
    <div class="mt-2 flex items-center justify-between"><b class="text-xl">Good morning, Ines</b>${drawIcon('bell')}</div>
    <div class="mt-5 overflow-hidden rounded-[28px] bg-[#d2fa4b] text-[#0d100c]">
      <p class="px-6 pt-6 font-medium">Total balance</p><p class="px-6 text-[52px] leading-tight font-bold tracking-tighter">€12,480.50</p>
      <p class="px-6 text-sm font-medium">Up 4.2% this month</p>${drawLineChart('#0d100c', 2, 'h-32 w-full')}</div>
    <div class="mt-5 flex justify-between text-center text-sm">${drawEach(
      [
        ['arrow-up-right', 'Send'],
        ['arrow-down-left', 'Request'],
        ['piggy-bank', 'Save'],
        ['credit-card', 'Cards'],
      ],
      ([icon, label]) => `
      <div><div class="mb-2 grid h-16 w-[76px] place-items-center rounded-2xl bg-white/10">${drawIcon(`${icon}`, 'size-6')}</div>${label}</div>`,
    )}</div>
    <b class="mt-7 text-lg">Recent activity</b>
    ${drawEach(
      [
        ['coffee', 'Café Lumen', 'Today', '−4.20'],
        ['briefcase', 'Studio invoice 114', 'Yesterday', '+1,850.00'],
        ['train-front', 'Rail pass', 'Monday', '−49.00'],
        ['book-open', 'Marginalia Books', 'Sunday', '−32.90'],
      ],
      ([icon, payee, day, amount], index) => `
      <div class="mt-3.5 flex items-center gap-3"><i class="rounded-full bg-white/10 p-3">${drawIcon(`${icon}`)}</i>
        <div class="grow"><p>${payee}</p><p class="text-sm opacity-50">${day}</p></div><b class="${index === 1 ? 'text-[#d2fa4b]' : ''}">${amount}</b></div>`,
    )}`,
  ),
};

const boardingPass: Design = {
  name: 'boarding-pass',
  title: 'Boarding pass',
  savedOn: '08-13',
  tags: ['travel', 'tickets'],
  boards: ['Mobile UI'],
  isFavorite: true,
  ...drawPhoneScreen(
    'bg-[#ff5a1f] font-tight text-[#1c0d05]',
    `
    <div class="mt-2 flex justify-between">${drawIcon('x', 'size-6')}<b>Boarding pass</b>${drawIcon('share')}</div>
    <div class="mt-6 text-[124px] leading-[.88] font-black tracking-tight"><p class="flex items-center justify-between">LIS${drawIcon('arrow-down-right', 'size-24')}</p><p class="text-[#fff3e6]">CPH</p></div>
    <p class="mt-4 text-lg font-medium">Lisbon to Copenhagen · 3 h 35 min</p>
    <div class="mt-auto mb-3 rounded-3xl bg-[#fff3e6]">
      <div class="grid grid-cols-3 gap-y-6 p-6">${drawEach(
        [
          ['Flight', 'TN 482'],
          ['Gate', 'B14'],
          ['Seat', '7A'],
          ['Boarding', '11:05'],
          ['Departs', '11:40'],
          ['Group', '2'],
        ],
        ([label, value]) => `
        <div><p class="font-mono text-xs uppercase opacity-60">${label}</p><p class="text-2xl font-bold">${value}</p></div>`,
      )}</div>
      <div class="-mx-3 flex items-center"><i class="size-6 rounded-full bg-[#ff5a1f]"></i><i class="grow border-t-2 border-dashed border-black/20"></i><i class="size-6 rounded-full bg-[#ff5a1f]"></i></div>
      <div class="p-6"><div class="flex h-24 justify-between">${drawTimes(52, (index) => `<i class="bg-current" style="width:${1 + Math.floor(getJitter(index) * 5)}px"></i>`)}</div>
        <p class="mt-4 text-center font-mono text-sm">OKAFOR / MAREN</p></div></div>`,
  ),
};

const training: Design = {
  name: 'training-app',
  title: 'Weekly training summary',
  savedOn: '07-06',
  tags: ['charts', 'dark mode'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#0a0c1c] text-white',
    `
    <p class="mt-2 text-sm opacity-60">29 June – 5 July</p><h1 class="font-unbounded text-3xl font-bold">This week</h1>
    <div class="relative mx-auto mt-6 size-[290px]"><svg viewBox="0 0 100 100">${drawRing(45, 8, '#ff4f8b', 0.84)}${drawRing(35, 8, '#ffb23e', 0.66)}${drawRing(25, 8, '#3ee0ff', 0.45)}</svg>
      <p class="absolute inset-0 grid place-items-center font-unbounded text-2xl font-bold">84%</p></div>
    <div class="mt-6 flex justify-between">${drawEach(
      [
        ['42.1', 'Kilometers', '#ff4f8b'],
        ['5:08', 'Average pace', '#ffb23e'],
        ['612', 'Meters up', '#3ee0ff'],
      ],
      ([value, label, color]) => `
      <div><p class="font-unbounded text-2xl font-bold" style="color:${color}">${value}</p><p class="text-sm opacity-60">${label}</p></div>`,
    )}</div>
    <div class="mt-auto mb-2 rounded-3xl bg-white/8 p-5"><b>Distance by day</b>
      <div class="mt-3 flex items-end gap-3 text-center text-xs">${drawEach(
        ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
        (day, index) => `
        <div class="flex-1"><div class="mb-2 rounded-lg ${index === 5 ? 'bg-[#ff4f8b]' : 'bg-white/20'}" style="height:${[48, 70, 14, 84, 36, 124, 56][index]}px"></div>${day}</div>`,
      )}</div></div>`,
  ),
};

const checkout: Design = {
  name: 'checkout-app',
  title: 'Checkout with order summary',
  savedOn: '05-14',
  tags: ['commerce', 'minimal'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#f4f0e8] font-tight text-[#1e1b16]',
    `
    <div class="mt-2 flex justify-between">${drawIcon('arrow-left')}${drawIcon('shopping-bag')}</div>
    <h1 class="mt-5 mb-2 font-instrument text-5xl">Checkout</h1>
    ${drawEach(
      [
        ['palm-shadow', 'Ribbed stoneware vase', 'Chalk, 34 cm', '€86'],
        ['fluted-glass', 'Poppies art print', 'Oak frame, A3', '€54'],
      ],
      ([photo, product, variant, price]) => `
      <div class="flex gap-4 border-b border-black/15 py-4">${drawPhoto(`${photo}`, 'h-32 w-[104px]')}
        <div class="flex grow flex-col"><p class="font-medium">${product}</p><p class="text-sm opacity-60">${variant}</p>
          <div class="mt-auto flex items-center justify-between"><span class="flex items-center gap-4 border border-black/25 px-3 py-1.5">${drawIcon('minus', 'size-3')}1${drawIcon('plus', 'size-3')}</span><b>${price}</b></div></div></div>`,
    )}
    <div class="mt-5 space-y-2">${drawEach(
      [
        ['Subtotal', '€140'],
        ['Delivery by Thursday', 'Free'],
        ['Gift wrap', '€4'],
      ],
      ([label, amount]) =>
        `<p class="flex justify-between"><span class="opacity-60">${label}</span><span>${amount}</span></p>`,
    )}</div>
    <p class="mt-4 flex justify-between font-instrument text-3xl"><span>Total</span><span>€144</span></p>
    <p class="mt-auto bg-[#1e1b16] py-4 text-center text-white">Pay securely</p><p class="mt-3 text-center text-xs opacity-60">Free returns within 30 days</p>`,
  ),
};

const transit: Design = {
  name: 'transit-app',
  title: 'Transit map and departures',
  savedOn: '02-06',
  tags: ['maps', 'travel'],
  boards: ['Mobile UI'],
  ...drawPhoneScreen(
    'bg-[#ecefe6] text-[#16202c]',
    `
    <p class="flex items-center gap-3 rounded-2xl bg-white px-4 py-3.5 shadow-lg">${drawIcon('search')}Where to?</p>
    <p class="mt-[158px] ml-[92px] self-start rounded-lg bg-[#16202c] px-3 py-1.5 text-sm font-bold text-white">Harbor Square</p>
    <div class="-mx-6 mt-auto -mb-8 rounded-t-3xl bg-white px-6 pt-6 pb-10 shadow-2xl"><h1 class="text-2xl font-bold">Next departures</h1>
      ${drawEach(
        [
          ['M2', '#e8382f', 'Observatory', '2 min'],
          ['T7', '#0b8f5a', 'Botanic Garden', '5 min'],
          ['F1', '#1668e3', 'North Pier', '11 min'],
        ],
        ([line, color, destination, wait]) => `
        <div class="mt-4 flex items-center gap-4 text-lg"><b class="grid size-11 place-items-center rounded-xl text-white" style="background:${color}">${line}</b><span class="grow">${destination}</span><b>${wait}</b></div>`,
      )}</div>`,
    `<svg viewBox="0 0 390 844" class="absolute" fill="none" stroke-linejoin="round">
      <g stroke="#fff" transform="rotate(-18 195 300)">${drawTimes(22, (index) => `<path d="M${index * 41 - 200}-100V900M-200 ${index * 47 - 100}H700" stroke-width="${index % 3 ? 3 : 8}"/>`)}</g>
      <path d="M390 150C270 220 340 340 240 420S90 480 0 560V700H390Z" fill="#a9d6f2"/><rect x="14" y="140" width="104" height="96" rx="16" fill="#bfe0a8" transform="rotate(-18 60 190)"/>
      <g stroke-width="7"><path d="M60 600V410L150 320H230L300 250V0" stroke="#e8382f"/><path d="M0 200H70L150 280V420L200 470V600" stroke="#0b8f5a"/><path d="M150 320L300 470H390" stroke="#1668e3"/></g>
      ${drawEach(
        [
          [60, 440],
          [230, 320],
          [300, 170],
          [70, 200],
          [150, 410],
          [310, 470],
        ],
        ([x, y]) =>
          `<circle cx="${x}" cy="${y}" r="6" fill="#fff" stroke="#16202c" stroke-width="3"/>`,
      )}
      <circle cx="150" cy="320" r="30" fill="#1668e3" opacity=".2"/><circle cx="150" cy="320" r="11" fill="#fff" stroke="#16202c" stroke-width="5"/></svg>`,
  ),
};

export const utilityApps: Design[] = [banking, boardingPass, training, checkout, transit];
