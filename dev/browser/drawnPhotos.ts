import type { Files } from '../../src/ports/files';
import type { Photos } from '../../src/ports/photos';
import { canvasImage } from './adapters/photos';

const ant = (index: number) => `
  <g transform="translate(${130 + index * 165} ${690 + 55 * Math.sin(index * 1.3)})
    rotate(${22 * Math.cos(index * 1.3)})" fill="#2b1c14" stroke="#2b1c14" stroke-width="4">
    <ellipse cx="-34" rx="24" ry="15"/><ellipse rx="14" ry="8"/><circle cx="25" r="11"/>
    <path fill="none" d="M-24-36L0 0l24 36M24-36L0 0l-24 36M0-38v76M54-20L25 0l29 20"/>
  </g>`;

const baseboard = (ants: number) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <path fill="#d8cfbd" d="M0 0h1600v560H0z"/><path fill="#f6f3ec" d="M0 560h1600v280H0z"/>
    <path fill="#a9794f" d="M0 840h1600v360H0z"/>
    <path stroke="#00000030" stroke-width="8" d="M0 560h1600M0 600h1600M0 840h1600M0 950h1600M0 1090h1600"/>
    <text x="800" y="330" font-size="110" font-family="sans-serif" text-anchor="middle" fill="#8d8370">SAMPLE</text>
    ${Array.from({ length: ants }, (_, index) => ant(index)).join('')}
  </svg>`;

/** Pictures for the sample data: by turns a baseboard with ants and one without. */
export function drawnPhotos(files: Files): Photos {
  let drawn = 0;
  return {
    async pick() {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(baseboard(drawn++ % 2 ? 0 : 9))}`;
      await image.decode();
      return { status: 'picked', images: [canvasImage(files, image)] };
    },
  };
}
