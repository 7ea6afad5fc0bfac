import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';

// The server sends these copies as they are, so it spends no time on compression.
for (const file of readdirSync('dist', { recursive: true }).filter((name) =>
  /\.(js|css|html|ttf|wasm)$/.test(name)
)) {
  const bytes = readFileSync(`dist/${file}`);
  writeFileSync(`dist/${file}.br`, brotliCompressSync(bytes));
  writeFileSync(`dist/${file}.gz`, gzipSync(bytes, { level: 9 }));
}
