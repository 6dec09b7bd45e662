export const SPRIG_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="760" viewBox="0 0 900 760" stroke-linecap="round" stroke-linejoin="round">
  <defs>
    <g id="leaf">
      <path d="M0 0Q-9 -12 -10 -13Q-23 -21 -24 -21Q-39 -24 -40 -24Q-59 -26 -58 -22Q-76 -18 -74 -14Q-91 -3 -88 1Q-102 18 -98 22Q-105 39 -101 41Q-104 58 -100 59Q-100 75 -95 75Q-93 90 -88 90Q-84 104 -80 104Q-73 117 -69 116Q-62 129 -58 127Q-50 139 -47 136Q-38 148 -36 145Q-28 157 -26 153Q-19 164 -18 160C-4 172 4 186 10 204C12 184 18 168 32 154Q34 158 41 146Q43 149 50 138Q53 141 59 130Q63 132 69 121Q72 123 77 111Q82 113 85 101Q90 102 92 89Q97 90 97 77Q102 76 100 63Q104 61 100 47Q105 45 98 30Q102 27 90 10Q93 7 78 -4Q80 -8 62 -13Q63 -17 45 -17Q44 -18 28 -16Q27 -16 12 -11Q11 -10 0 0Z"/>
      <path d="M0 0Q-4 110 10 204C12 184 18 168 32 154C62 126 112 96 98 30C86-22 24-30 0 0" fill="#04200F" opacity=".14"/>
      <path d="M-2 4Q-4-30 4-62h4Q1-30 2 4"/>
      <path d="M0 0Q-4 110 9 192M0 2Q-44-6-82 18M0 2Q-50 30-78 80M-1 44Q-34 72-48 118M0 92Q-16 114-20 146M0 2Q44-2 82 24M0 2Q50 32 76 82M-1 48Q34 74 50 118M0 96Q20 116 26 144M-42 36l-44 14M42 38l44 16" fill="none" stroke="#FBFFD9" stroke-width="1.7" opacity=".42"/>
    </g>
    <linearGradient id="deep" x2="0.6" y2="1">
      <stop offset="0" stop-color="#3E7D4E"/>
      <stop offset="1" stop-color="#143D2B"/>
    </linearGradient>
    <linearGradient id="green" x2="0.6" y2="1">
      <stop offset="0" stop-color="#8DBB5A"/>
      <stop offset="1" stop-color="#2F6E3F"/>
    </linearGradient>
    <linearGradient id="lime" x2="0.6" y2="1">
      <stop offset="0" stop-color="#E2E98A"/>
      <stop offset="1" stop-color="#7FAE48"/>
    </linearGradient>
    <g id="flower">
      <path d="M0 0Q18 -13 26 0Q18 13 0 0M0 0Q18 13 8 25Q-7 21 0 0M0 0Q-7 21 -21 15Q-22 0 0 0M0 0Q-22 0 -21 -15Q-7 -21 0 0M0 0Q-7 -21 8 -25Q18 -13 0 0" fill="#FFF7CF"/>
      <path d="M0 0L23 0M0 0L19 12M0 0L10 21M0 0L-3 23M0 0L-15 17M0 0L-22 7M0 0L-22 -6M0 0L-15 -17M0 0L-3 -23M0 0L10 -21M0 0L19 -12" fill="none" stroke="#E6C14B" stroke-width="1"/>
      <circle cx="0" cy="0" r="24" fill="none" stroke="#F2C230" stroke-width="4" stroke-dasharray="0 13.7"/>
      <circle cx="0" cy="0" r="5" fill="#B9C24E"/>
    </g>
    <g id="blossom">
      <path d="M0 0C34 20 78 90 84 156C44 130 2 66 0 0" fill="#DDE59A"/>
      <path d="M0 0Q22 44 30 62Q22 110 0 140M0 140l-52 28M0 140l-14 66M0 140l36 52M0 140l-52-8M0 140l16 92M30 62l46 82" fill="none" stroke="#B9C968" stroke-width="3"/>
      <use href="#flower" transform="translate(-56 172)"/>
      <use href="#flower" transform="translate(-18 212) rotate(30) scale(1.1)"/>
      <use href="#flower" transform="translate(40 196) rotate(50) scale(0.9)"/>
      <circle cx="-56" cy="131" r="8" fill="#E9EBA4"/>
      <circle cx="17" cy="238" r="8" fill="#E9EBA4"/>
    </g>
  </defs>
  <path d="M960 20C820 40 700 20 520 40" fill="none" stroke="#4A3A26" stroke-width="7"/>
  <use href="#leaf" transform="translate(838 68) rotate(20) scale(0.54 0.73)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(768 -8) rotate(155) scale(0.59 0.67)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(676 61) rotate(33) scale(0.59 0.66)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(600 -2) rotate(150) scale(0.47 0.62)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(478 36) rotate(90) scale(0.58 0.71)" fill="url(#deep)"/>
  <path d="M980 130C900 200 840 290 810 400" fill="none" stroke="#4A3A26" stroke-width="7"/>
  <use href="#leaf" transform="translate(930 233) rotate(-13) scale(0.76 0.79)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(826 248) rotate(86) scale(0.73 0.84)" fill="url(#green)"/>
  <use href="#leaf" transform="translate(862 359) rotate(-37) scale(0.59 0.75)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(792 436) rotate(21) scale(0.67 0.67)" fill="url(#green)"/>
  <path d="M960 60C760 90 560 230 290 190" fill="none" stroke="#4A3A26" stroke-width="9"/>
  <use href="#leaf" transform="translate(789 155) rotate(14) scale(0.84 0.99)" fill="url(#green)"/>
  <use href="#leaf" transform="translate(690 76) rotate(134) scale(1.06 1.06)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(630 193) rotate(21) scale(0.77 0.78)" fill="url(#lime)"/>
  <use href="#leaf" transform="translate(535 129) rotate(138) scale(0.82 0.93)" fill="url(#green)"/>
  <use href="#leaf" transform="translate(443 234) rotate(36) scale(0.78 0.95)" fill="url(#green)"/>
  <use href="#leaf" transform="translate(371 148) rotate(155) scale(0.66 0.86)" fill="url(#deep)"/>
  <use href="#leaf" transform="translate(240 173) rotate(-257) scale(0.73 0.88)" fill="url(#lime)"/>
  <use href="#blossom" transform="translate(690 140) rotate(-2) scale(1.75)"/>
  <use href="#blossom" transform="translate(500 190) rotate(10) scale(1.45)"/>
</svg>`;
