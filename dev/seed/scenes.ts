// Flat illustrations on a 1200 x 900 canvas. Each function returns SVG elements for a `hue`.

export function toColor(
  hue: number,
  saturation: number,
  lightness: number,
): string {
  return `hsl(${hue % 360}, ${saturation}%, ${lightness}%)`;
}

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawLine(pathData: string, stroke: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_value, index) =>
    drawShape(index),
  ).join('');
}

function drawRoom(hue: number, floorY: number): string {
  return (
    drawRect(0, 0, 1200, 900, toColor(hue, 35, 91)) +
    drawRect(0, floorY, 1200, 900, toColor(hue, 16, 72))
  );
}

function drawTower(
  x: number,
  y: number,
  columnCount: number,
  fill: string,
): string {
  const windows = repeatShape(
    columnCount * Math.floor((730 - y) / 56),
    index => {
      const windowColor = (index * 7 + x) % 5 === 0 ? '#fde68a' : '#ffffff66';
      return drawRect(
        x + 24 + (index % columnCount) * 52,
        y + 28 + Math.floor(index / columnCount) * 56,
        34,
        32,
        windowColor,
        4,
      );
    },
  );
  return drawRect(x, y, columnCount * 52 + 30, 800 - y, fill, 8) + windows;
}

function drawTree(x: number, groundY: number, radius: number): string {
  return [
    drawRect(
      x - radius / 10,
      groundY - radius * 1.4,
      radius / 5,
      radius * 1.4,
      '#7c5a3c',
      4,
    ),
    drawCircle(x, groundY - radius * 1.7, radius, '#3f9d6b'),
    drawCircle(
      x + radius * 0.4,
      groundY - radius * 1.4,
      radius * 0.65,
      '#5cb884',
    ),
  ].join('');
}

function drawSky(hue: number): string {
  return [
    drawRect(0, 0, 1200, 900, toColor(hue, 75, 87)),
    drawCircle(1000, 170, 80, '#fff7d6'),
    drawRect(90, 140, 240, 54, '#ffffffcc', 27),
    drawRect(170, 104, 120, 60, '#ffffffcc', 30),
  ].join('');
}

function drawCar(x: number, fill: string): string {
  return [
    drawRect(x + 22, 660, 48, 70, '#1f2937', 12),
    drawRect(x + 200, 660, 48, 70, '#1f2937', 12),
    drawRect(x + 34, 470, 202, 140, fill, 44),
    drawRect(x + 56, 492, 158, 70, '#dbeafe', 24),
    drawRect(x, 570, 270, 120, fill, 34),
    drawCircle(x + 46, 620, 20, '#fef9c3'),
    drawCircle(x + 224, 620, 20, '#fef9c3'),
    drawRect(x + 96, 636, 78, 26, '#f8fafc', 6),
  ].join('');
}

function drawBox(x: number, y: number, size: number): string {
  return (
    drawRect(x, y - size, size * 1.2, size, '#d9a566', 6) +
    drawRect(x + size * 0.48, y - size, size * 0.24, size * 0.4, '#f3d9ad')
  );
}

export const SCENES = {
  building: (hue: number) => [
    drawSky(hue),
    drawTower(70, 400, 4, toColor(hue, 30, 68)),
    drawTower(850, 340, 5, toColor(hue, 30, 62)),
    drawTower(360, 150, 8, toColor(hue, 48, 40)),
    drawRect(0, 790, 1200, 110, toColor(hue, 15, 78)),
    drawRect(510, 715, 146, 75, '#fef3c7', 6),
    repeatShape(4, index => drawTree(110 + index * 325, 830, 52)),
  ],
  garden: (hue: number) => [
    drawSky(hue),
    repeatShape(5, index =>
      drawTower(
        index * 250,
        330 + ((index * 70) % 150),
        3,
        toColor(hue, 35, 76),
      ),
    ),
    drawRect(0, 660, 1200, 240, '#8fd0a0'),
    drawTree(200, 760, 140),
    drawTree(1030, 740, 110),
    repeatShape(3, index =>
      drawRect(450, 610 + index * 42, 340, 28, '#b9824f', 10),
    ),
    drawLine('M490 720v70M750 720v70', '#475569', 16),
    repeatShape(14, index =>
      drawCircle(
        40 + index * 86,
        835 + (index % 3) * 16,
        13,
        toColor(340 + index * 25, 85, 72),
      ),
    ),
  ],
  office: (hue: number) => [
    drawRoom(hue, 760),
    repeatShape(3, index =>
      drawRect(130 + index * 320, 90, 300, 340, '#bfe0fb', 12),
    ),
    drawLine('M250 620v190M950 620v190', '#475569', 22),
    drawRect(190, 590, 820, 36, '#c8935f', 12),
    drawRect(575, 520, 50, 70, '#64748b'),
    drawRect(410, 290, 380, 245, '#1e293b', 18),
    repeatShape(6, index =>
      drawRect(
        452 + index * 52,
        470 - index * 24,
        34,
        35 + index * 24,
        toColor(hue + index * 12, 80, 66),
        6,
      ),
    ),
    drawTree(290, 560, 52),
    drawRect(250, 520, 80, 70, toColor(hue, 55, 50), 12),
    drawRect(860, 530, 56, 60, '#ffffff', 12),
  ],
  parking: (hue: number) => [
    drawRect(0, 0, 1200, 900, toColor(hue, 14, 80)),
    drawRect(0, 330, 1200, 70, toColor(hue, 60, 48)),
    drawRect(0, 640, 1200, 260, '#64748b'),
    repeatShape(3, index =>
      drawRect(110 + index * 380, 60, 220, 22, '#ffffff', 11),
    ),
    drawRect(530, 150, 140, 140, '#2563eb', 22),
    drawLine('M578 260v-80h28a24 24 0 0 1 0 48h-28', '#ffffff', 16),
    drawLine('M410 660l-50 240M790 660l50 240', '#f8fafc', 12),
    repeatShape(3, index =>
      drawCar(80 + index * 385, toColor(hue + index * 130, 58, 54)),
    ),
  ],
  cafe: (hue: number) => [
    drawRoom(hue, 900),
    drawRect(0, 640, 1200, 260, '#b9824f'),
    repeatShape(
      2,
      index =>
        drawLine(`M${190 + index * 820} 0v170`, '#475569', 6) +
        drawCircle(190 + index * 820, 210, 56, '#fde68a'),
    ),
    drawRect(340, 690, 480, 40, '#f8fafc', 20),
    drawLine('M740 480h30a65 65 0 0 1 0 130h-50', toColor(hue, 55, 42), 30),
    `<path d="M410 430h340v130a130 130 0 0 1-130 130h-80a130 130 0 0 1-130-130z" fill="${toColor(hue, 55, 48)}"/>`,
    '<ellipse cx="580" cy="430" rx="170" ry="30" fill="#5b3a24"/>',
    repeatShape(3, index =>
      drawLine(`M${510 + index * 70} 360q-34-40 0-80t0-80`, '#ffffff', 14),
    ),
  ],
  warehouse: (hue: number) => [
    drawRoom(hue, 780),
    drawLine('M150 110v700M1050 110v700', toColor(hue, 55, 42), 26),
    repeatShape(3, row =>
      repeatShape(5, column =>
        drawBox(
          185 + column * 170,
          310 + row * 220,
          85 + ((row * 3 + column * 2) % 4) * 15,
        ),
      ),
    ),
    repeatShape(3, row =>
      drawRect(137, 310 + row * 220, 926, 24, '#f97316', 6),
    ),
  ],
  pipes: (hue: number) => [
    drawRoom(hue, 800),
    drawLine('M-20 230h330v400h430V380h480', toColor(hue, 55, 48), 76),
    drawLine('M-20 740h1000V520h240', '#94a3b8', 44),
    drawRect(255, 400, 110, 40, '#334155', 8),
    drawLine('M525 600V500', '#334155', 22),
    drawRect(440, 470, 170, 34, '#ef4444', 17),
    drawLine('M940 350V260', '#334155', 20),
    drawCircle(940, 200, 84, '#334155'),
    drawCircle(940, 200, 68, '#ffffff'),
    drawLine('M940 200l34-36', '#ef4444', 10),
  ],
};
