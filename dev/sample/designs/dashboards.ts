import type { Design } from '../design';
import { drawEach, drawIcon, drawLineChart, drawRing, drawTimes, getJitter } from '../drawing';

const analytics: Design = {
  name: 'revenue-dashboard',
  title: 'Revenue dashboard',
  savedOn: '10-16',
  tags: ['dashboard', 'charts', 'finance'],
  size: [1280, 820],
  scale: 1.125,
  inInbox: true,
  html: `<div class="flex bg-[#f3f4fa] font-tight text-[#171a35]">
    <nav class="w-56 space-y-1 bg-[#171a35] p-5 text-white"><b class="mb-8 flex items-center gap-2 p-2 text-xl">${drawIcon('hexagon', 'size-6 fill-[#7c74ff] text-[#7c74ff]')}Ledgerly</b>
      ${drawEach(
        [
          ['layout-grid', 'Overview'],
          ['receipt', 'Invoices'],
          ['users', 'Customers'],
          ['chart-pie', 'Reports'],
          ['settings', 'Settings'],
        ],
        ([icon, label], index) =>
          `<p class="flex items-center gap-3 rounded-xl p-3 ${index ? 'opacity-60' : 'bg-white/12'}">${drawIcon(`${icon}`)}${label}</p>`,
      )}</nav>
    <main class="grid grow grid-cols-3 grid-rows-[auto_auto_1fr_auto] gap-5 p-8 [&>div]:rounded-2xl [&>div]:bg-white [&>div]:p-6">
      <h1 class="col-span-3 text-3xl font-bold">Third quarter overview</h1>
      ${drawEach(
        [
          ['Recurring revenue', '€84,210', '+12.4%'],
          ['Active customers', '1,932', '+5.1%'],
          ['Average invoice', '€412', '+2.8%'],
        ],
        ([label, value, growth]) => `
        <div><p class="opacity-60">${label}</p><p class="mt-1 flex items-center justify-between"><b class="text-4xl">${value}</b><span class="rounded-full bg-emerald-100 px-2.5 py-1 text-sm text-emerald-700">${growth}</span></p></div>`,
      )}
      <div class="col-span-2"><b>Revenue by week</b>${drawLineChart('#5b50f5', 5, 'mt-3 h-64 w-full bg-[linear-gradient(#0001_1px,#0000_0)] bg-size-[100%_56px]')}<p class="mt-2 flex justify-between text-sm opacity-50"><span>July</span><span>August</span><span>September</span></p></div>
      <div><b>Quarterly target</b><div class="relative mx-auto mt-6 size-56"><svg viewBox="0 0 100 100">${drawRing(44, 11, '#5b50f5', 0.78)}</svg><b class="absolute inset-0 grid place-items-center text-5xl">78%</b></div></div>
      <div class="col-span-3 space-y-4">${drawEach(
        [
          ['Atelier Sul', '€6,400', 'Paid'],
          ['Daybreak Coffee', '€2,150', 'Due Friday'],
          ['Parkside Lido', '€980', 'Paid'],
        ],
        ([customer, amount, status], index) => `
        <p class="flex items-center gap-4"><i class="size-8 rounded-lg" style="background:${['#f7a3a6', '#ee5a22', '#ffd92e'][index]}"></i><b class="grow">${customer}</b><span class="w-40">${amount}</span><span class="w-28 rounded-full py-1 text-center text-sm ${index === 1 ? 'bg-amber-100' : 'bg-emerald-100'}">${status}</span></p>`,
      )}</div></main></div>`,
};

const solarMonitor: Design = {
  name: 'solar-dashboard',
  title: 'Home energy monitor',
  savedOn: '11-19',
  tags: ['dashboard', 'charts', 'dark mode'],
  size: [1100, 820],
  scale: 1.3,
  html: `<div class="grid grid-cols-3 grid-rows-5 gap-3 bg-[#0e0d0b] p-5 font-tight text-[#f5efe0] *:rounded-3xl *:p-7">
    <div class="col-span-2 row-span-3 flex flex-col bg-[#1d1b17]"><p class="font-mono uppercase opacity-60">Solar production today</p><p class="text-8xl font-light tracking-tighter">31.6 kWh</p>
      <div class="flex grow items-end gap-1.5">${drawTimes(44, (index) => `<i class="flex-1 rounded-full ${index < 30 ? 'bg-[#ffb81f]' : 'bg-white/15'}" style="height:${4 + 92 * Math.sin((index / 43) * Math.PI) ** 2 * (0.8 + 0.2 * getJitter(index))}%"></i>`)}</div>
      <p class="mt-3 flex justify-between font-mono text-sm opacity-60"><span>06:00</span><span>13:00</span><span>20:00</span></p></div>
    <div class="row-span-3 flex flex-col bg-[#ffb81f] text-[#0e0d0b]"><p class="font-mono uppercase">Battery</p><p class="text-8xl font-light tracking-tighter">82%</p>
      <div class="my-4 grid grow gap-1.5">${drawTimes(11, (index) => `<i class="rounded ${index < 2 ? 'bg-black/15' : 'bg-current'}"></i>`)}</div><p>Full in 48 minutes</p></div>
    ${drawEach(
      [
        ['house', 'Home', '1.2 kW', 'bg-[#f5efe0] text-[#0e0d0b]'],
        ['car-front', 'Car charging', '3.7 kW', 'bg-[#1d1b17]'],
        ['zap', 'Sold to grid', '€4.18', 'bg-[#e8561c]'],
      ],
      ([icon, label, value, classes]) => `
      <div class="row-span-2 flex flex-col ${classes}">${drawIcon(`${icon}`, 'size-12')}<p class="mt-auto font-mono uppercase">${label}</p><p class="text-7xl font-light tracking-tighter">${value}</p></div>`,
    )}</div>`,
};

const rainfallGraphic: Design = {
  name: 'rainfall-graphic',
  title: 'A year of rain, one line a day',
  savedOn: '01-28',
  tags: ['charts', 'editorial', 'generative'],
  url: 'https://marginalia.example/graphics/a-year-of-rain',
  size: [800, 960],
  scale: 1.3,
  html: `<div class="bg-[#f7f3ea] p-12 text-[#10304a]">
    <h1 class="font-fraunces text-6xl tracking-tight">A year of rain</h1><p class="mt-2 text-lg">Daily rainfall in a harbor town. The longer the line, the wetter the day.</p>
    <svg viewBox="-350 -370 700 740" class="mt-4" text-anchor="middle" fill="currentColor">${drawTimes(3, (ring) => `<circle r="${210 + ring * 65}" fill="none" stroke="#10304a33" stroke-dasharray="2 5"/>`)}
      ${drawTimes(365, (day) => {
        const rainfall =
          (0.62 + 0.38 * Math.cos((day + 30) / 58)) * (0.15 + 0.85 * getJitter(day) ** 1.4);
        return `<path d="M0-146v${-rainfall * 220}" transform="rotate(${day / 1.014})" stroke="hsl(${172 + rainfall * 58} 72% ${52 - rainfall * 20}%)" stroke-width="2.8" stroke-linecap="round"/>`;
      })}
      ${drawEach(['Jan', 'Apr', 'Jul', 'Oct'], (month, index) => `<text x="${118 * Math.sin((index * Math.PI) / 2)}" y="${5 - 122 * Math.cos((index * Math.PI) / 2)}" class="font-mono text-sm">${month}</text>`)}
      <text y="10" class="font-fraunces text-6xl">2,250</text><text y="40">millimeters</text></svg></div>`,
};

export const dashboards: Design[] = [analytics, solarMonitor, rainfallGraphic];
