import sharp from "sharp";

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join("");
}

const room = `
  <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#e9e4da"/><stop offset="1" stop-color="#cdc6b8"/></linearGradient>
  <linearGradient id="floor" x2="0" y2="1"><stop stop-color="#9aa3a6"/><stop offset="1" stop-color="#d3d9da"/></linearGradient>
  <rect width="400" height="190" fill="url(#wall)"/><rect y="190" width="400" height="110" fill="url(#floor)"/>
  <g stroke="#7f898c" stroke-width=".7">
    ${repeatShape(11, (index) => `<path d="M${index * 40} 190L${index * 84 - 220} 300"/>`)}
    <path d="M0 205H400M0 228H400M0 262H400"/>
  </g>
  <rect y="181" width="400" height="10" fill="#5d5a55"/>`;

const wallWindow = `
  <rect x="105" y="28" width="190" height="112" fill="#a9cfe6" stroke="#f6f4ef" stroke-width="6"/>
  <path d="M108 137V96h28V72h30v40h22V84h34v22h26V62h26v75z" fill="#7fa6c0"/>
  <path d="M200 28V140" stroke="#f6f4ef" stroke-width="5"/>`;

const bin = `
  <ellipse cx="204" cy="250" rx="56" ry="11" opacity=".25"/>
  <path d="M148 122h104l-12 126h-80z" fill="#39464e"/><rect x="143" y="114" width="114" height="14" rx="5" fill="#232c31"/>`;

const litterPositions = [
  [166, 108],
  [192, 98],
  [220, 104],
  [240, 112],
  [206, 84],
  [124, 254],
  [282, 262]
];
const bottleColors = ["#2f80c2", "#e2b93b", "#3f9d6b", "#f2f2ee", "#c9553d"];

const scenes = {
  cleanFloor: `${wallWindow}<path d="M120 196h160l50 84H70z" fill="#fff" opacity=".3"/>`,
  stainedFloor: `${wallWindow}<g fill="#5b3a1c" opacity=".7">
    <path d="M130 236c10-20 52-14 76-18s72 4 66 22-36 10-52 22-104 2-90-26z"/><ellipse cx="292" cy="258" rx="13" ry="5"/></g>`,
  emptyBin: bin,
  fullBin:
    litterPositions
      .map(
        ([x, y]) => `<path d="M${x} ${y}m-17 2l7-15 17-3 11 12-5 16-20 3z" fill="#f7f5ef" stroke="#aaa59a"/>`
      )
      .join("") + bin,
  door: `
    <rect x="146" y="34" width="108" height="157" fill="#55707f" stroke="#34444d" stroke-width="6"/>
    <rect x="166" y="52" width="24" height="52" fill="#bcd9e8"/><rect x="158" y="120" width="84" height="8" rx="3" fill="#d5d9db"/>
    <rect x="180" y="10" width="40" height="15" rx="2" fill="#2d9157"/>
    <rect x="270" y="100" width="17" height="27" rx="3" fill="#20262a"/><circle cx="278.5" cy="107" r="2.5" fill="#5be08a"/>`,
  alarmPanel: `
    <rect x="143" y="22" width="120" height="148" rx="10" opacity=".18"/><rect x="140" y="18" width="120" height="148" rx="10" fill="#fafaf7"/>
    <rect x="154" y="32" width="92" height="30" rx="3" fill="#9fd0a4"/>
    ${repeatShape(12, (index) => `<rect x="${156 + (index % 3) * 31}" y="${74 + Math.floor(index / 3) * 21}" width="26" height="15" rx="4" fill="#b9c0c4"/>`)}`,
  supplyShelf: `
    ${repeatShape(18, (index) => `<path d="M${98 + (index % 6) * 36} ${82 + Math.floor(index / 6) * 58}v-28l7-7v-7h9v7l7 7v28z" fill="${bottleColors[index % bottleColors.length]}"/>`)}
    <path d="M84 24V226M316 24V226M84 85H316M84 143H316M84 201H316" stroke="#4c565c" stroke-width="6"/>`
};

export type PhotoScene = keyof typeof scenes;

/** A JPEG of 800 by 600 pixels. */
export function drawPhoto(scene: PhotoScene = "cleanFloor"): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${room}${scenes[scene]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
