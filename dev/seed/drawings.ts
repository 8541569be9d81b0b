/** SVG fragments on a 1200 × 900 canvas. Each subject sits in the central square. */

function drawGlove(transform: string, color: string, shade: string): string {
  return `<g transform="${transform}">
    <path d="M-105 90C-150 20-150-150-50-185C60-220 140-150 135-40C132 30 110 70 95 90Z" fill="${color}"/>
    <path d="M-100 85C-190 50-205-60-150-72C-105-80-85-20-60 30Z" fill="${shade}"/>
    <path d="M-30-150C20-168 75-145 92-95" stroke="#fff" stroke-opacity=".45" stroke-width="16" stroke-linecap="round" fill="none"/>
    <rect x="-100" y="85" width="195" height="125" rx="26" fill="${shade}"/>
    <rect x="-100" y="115" width="195" height="52" fill="#F8FAFC"/></g>`;
}

function drawBoxer(transform: string, color: string, leadGloveX: number): string {
  return `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round" fill="none">
    <path d="M-10 40L-60 150L-110 250M20 40L85 140L80 250" stroke="#E8B48C" stroke-width="44"/>
    <path d="M-110 262h30M80 262h42" stroke="#F8FAFC" stroke-width="38"/>
    <path d="M-10 30L-38 100M20 30L60 95" stroke="${color}" stroke-width="66"/>
    <path d="M20-110L2 10" stroke="${color}" stroke-width="104"/>
    <path d="M-42 12H50" stroke="#F8FAFC" stroke-width="16"/>
    <path d="M45-125L${leadGloveX}-150M10-110L55-60L90-125" stroke="#E8B48C" stroke-width="34"/>
    <circle cx="42" cy="-205" r="52" fill="${color}"/><circle cx="60" cy="-200" r="31" fill="#E8B48C"/>
    <g fill="${color}" stroke="#F8FAFC" stroke-width="5"><circle cx="${leadGloveX}" cy="-152" r="38"/><circle cx="95" cy="-132" r="34"/></g></g>`;
}

const ROPES = [400, 490, 580]
  .map((y) => `<path d="M0 ${y}H1200" stroke="#F8FAFC" stroke-opacity=".55" stroke-width="12"/>`)
  .join('');

export const DRAWINGS = {
  gloves: {
    colors: ['#FDE7C7', '#F7B578'],
    shapes:
      drawGlove('translate(450 440) rotate(-14) scale(1.15)', '#DC2626', '#991B1B') +
      drawGlove('translate(760 470) rotate(14) scale(-1.15 1.15)', '#2563EB', '#1E40AF'),
  },
  heavyBag: {
    colors: ['#134E4A', '#042F2E'],
    shapes: `<path d="M600 0V110L490 220M600 110L710 220M600 110V220" stroke="#CBD5E1" stroke-width="10" fill="none"/>
      <rect x="465" y="210" width="270" height="540" rx="56" fill="#DC2626"/>
      <path d="M465 310H735M465 650H735" stroke="#111827" stroke-width="44"/>
      <circle cx="600" cy="480" r="62" fill="none" stroke="#F8FAFC" stroke-width="16"/>
      <path d="M400 400L320 360M390 480H290M400 560L320 600" stroke="#FBBF24" stroke-width="18" stroke-linecap="round"/>
      <ellipse cx="600" cy="830" rx="190" ry="24" opacity=".3"/>`,
  },
  ring: {
    colors: ['#1E293B', '#020617'],
    shapes: `<path d="M520 0H680L1050 640H150Z" fill="#FEF9C3" opacity=".14"/>
      <path d="M330 540H870L1040 720H160Z" fill="#10B981"/><rect x="160" y="720" width="880" height="90" fill="#065F46"/>
      <ellipse cx="600" cy="630" rx="130" ry="38" fill="none" stroke="#F8FAFC" stroke-width="10"/>
      <path d="M330 370H870L1040 480H160ZM330 430H870L1040 560H160ZM330 490H870L1040 640H160Z" fill="none" stroke="#F8FAFC" stroke-width="8"/>
      <g stroke-width="34" stroke-linecap="round"><path d="M330 355V535" stroke="#DC2626"/><path d="M870 355V535" stroke="#2563EB"/><path d="M160 460V715M1040 460V715" stroke="#E2E8F0"/></g>`,
  },
  sparring: {
    colors: ['#334155', '#0F172A'],
    shapes: `${ROPES}<rect y="700" width="1200" height="200" fill="#059669"/>
      ${drawBoxer('translate(400 490)', '#EF4444', 215)}${drawBoxer('translate(810 490) scale(-1 1)', '#3B82F6', 135)}`,
  },
  shadowBoxing: {
    colors: ['#FDBA74', '#DB2777'],
    shapes: `<circle cx="600" cy="430" r="290" fill="#FEF3C7" opacity=".6"/>
      <rect y="740" width="1200" height="160" fill="#4C1D95"/>${drawBoxer('translate(540 450) scale(1.15)', '#1E1B4B', 215)}`,
  },
  speedBag: {
    colors: ['#DBEAFE', '#93C5FD'],
    shapes: `<rect x="250" y="130" width="700" height="64" rx="20" fill="#92400E"/><rect x="575" y="194" width="50" height="56" fill="#475569"/>
      <g transform="rotate(14 600 230)"><path d="M580 240H620C640 380 760 440 760 570A160 160 0 0 1 440 570C440 440 560 380 580 240Z" fill="#DC2626"/>
      <path d="M600 250C540 450 500 620 600 730C700 620 660 450 600 250Z" fill="#111827"/></g>
      <path d="M790 420Q850 540 790 680M860 440Q905 540 860 650" stroke="#fff" stroke-width="16" stroke-linecap="round" fill="none"/>`,
  },
  jumpRope: {
    colors: ['#D1FAE5', '#6EE7B7'],
    shapes: `<path d="M430 540C300 150 720 60 720 320C720 500 480 500 480 320C480 60 900 150 770 540" stroke="#0F172A" stroke-width="16" fill="none"/>
      <path d="M432 545L490 750M768 545L710 750" stroke="#F97316" stroke-width="60" stroke-linecap="round"/>
      <path d="M418 610L478 593M782 610L722 593" stroke="#FFF7ED" stroke-width="14"/>`,
  },
  handWraps: {
    colors: ['#EDE9FE', '#C4B5FD'],
    shapes: `<path d="M470 570H760Q900 570 900 660T720 750H380" stroke="#F59E0B" stroke-width="70" fill="none"/>
      <circle cx="470" cy="450" r="155" fill="#FBBF24"/><circle cx="760" cy="320" r="135" fill="#1E293B"/>
      <g fill="none" stroke-width="10" stroke-linecap="round"><path d="M470 450a20 20 0 0 1 40 0a50 50 0 0 1-100 0a75 75 0 0 1 150 0a105 105 0 0 1-210 0" stroke="#B45309"/>
      <path d="M760 320a18 18 0 0 1 36 0a42 42 0 0 1-84 0a64 64 0 0 1 128 0a90 90 0 0 1-180 0" stroke="#94A3B8"/></g>`,
  },
  shoes: {
    colors: ['#FEF3C7', '#FCD34D'],
    shapes: `<path d="M400 170H600L620 480C700 560 880 570 890 680H380C360 560 420 470 400 170Z" fill="#0F172A"/>
      <rect x="368" y="670" width="534" height="52" rx="24" fill="#F8FAFC"/><rect x="392" y="160" width="216" height="56" rx="14" fill="#10B981"/>
      <path d="M545 270H610M548 330H614M552 390H618M558 450H622M590 530L640 490M650 575L690 530" stroke="#F8FAFC" stroke-width="14" stroke-linecap="round"/>
      <path d="M410 590Q520 640 620 620" stroke="#10B981" stroke-width="24" stroke-linecap="round" fill="none"/>`,
  },
  medal: {
    colors: ['#1E3A8A', '#172554'],
    shapes: `<path d="M400 0H530L660 400H540Z" fill="#EF4444"/><path d="M800 0H670L540 400H660Z" fill="#F8FAFC"/>
      <circle cx="600" cy="560" r="200" fill="#F59E0B"/><circle cx="600" cy="560" r="158" fill="#FCD34D"/>
      <path d="M600 450L632 522L710 530L651 582L668 658L600 618L532 658L549 582L490 530L568 522Z" fill="#D97706"/>
      <path d="M290 330l30 24M900 300l-22 34M260 620l38-10M930 640l30 22" stroke="#6EE7B7" stroke-width="18" stroke-linecap="round"/>`,
  },
  meal: {
    colors: ['#FFEDD5', '#FDBA74'],
    shapes: `<circle cx="600" cy="450" r="330" fill="#F8FAFC"/><circle cx="600" cy="450" r="280" fill="#EEF2F6"/>
      <path d="M430 330l-30 130M495 305l-36 160M560 300l-36 160" stroke="#E0A96D" stroke-width="56" stroke-linecap="round"/>
      <g fill="#16A34A"><circle cx="690" cy="320" r="58"/><circle cx="760" cy="380" r="54"/><circle cx="680" cy="410" r="52" fill="#15803D"/></g>
      <ellipse cx="530" cy="600" rx="110" ry="62" fill="#86198F"/><ellipse cx="530" cy="594" rx="92" ry="46" fill="#FBBF24"/>
      <circle cx="730" cy="550" r="64" fill="#fff"/><circle cx="730" cy="550" r="32" fill="#F59E0B"/><circle cx="630" cy="500" r="28" fill="#EF4444"/>`,
  },
  scale: {
    colors: ['#CFFAFE', '#67E8F9'],
    shapes: `<rect x="320" y="170" width="560" height="560" rx="90" fill="#F8FAFC"/>
      <path d="M460 380A140 140 0 0 1 740 380Z" fill="#0F172A"/><path d="M600 372L650 280" stroke="#34D399" stroke-width="14" stroke-linecap="round"/>
      <path d="M500 345l18 8M540 285l12 16M600 262v20M700 345l-18 8" stroke="#F8FAFC" stroke-width="8"/>
      <path d="M480 500V620M720 500V620" stroke="#CBD5E1" stroke-width="110" stroke-linecap="round"/>`,
  },
  certificate: {
    colors: ['#E7E5E4', '#A8A29E'],
    shapes: `<rect x="340" y="90" width="520" height="720" rx="10" fill="#FFFBEB"/><rect x="370" y="120" width="460" height="660" fill="none" stroke="#B45309" stroke-width="8"/>
      <path d="M490 230H710" stroke="#1C1917" stroke-width="36"/><path d="M430 350H770M430 410H770M430 470H690M430 530H740" stroke="#A8A29E" stroke-width="16"/>
      <rect x="660" y="620" width="110" height="110" rx="12" fill="none" stroke="#DC2626" stroke-width="12"/><path d="M690 655H740M715 655V700M690 700H740" stroke="#DC2626" stroke-width="10"/>`,
  },
} satisfies Record<string, { colors: [string, string]; shapes: string }>;
