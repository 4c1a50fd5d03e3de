import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Canvas pixels per image pixel on each axis. The browser's downscaling antialiases the edges. */
const SUPERSAMPLING_FACTOR = 1.5;

const VERTEX_SHADER = `#version 300 es
void main() { gl_Position = vec4(gl_VertexID == 1 ? 3 : -1, gl_VertexID == 2 ? 3 : -1, 0, 1); }`;

function readShader(name: string): string {
  const source = readFileSync(path.join(__dirname, 'shaders', `${name}.glsl`), 'utf8');
  return source.replace(/^#include (\w+)$/gm, (_line, library) => readShader(`lib/${library}`));
}

/** Returns markup that fills the page with the fragment shader `shaders/{name}.glsl`. */
export function drawShader(name: string, [width, height]: [number, number]): string {
  const fragmentShader = `#version 300 es\n${readShader('lib/common')}\n${readShader(name)}`;
  return `
    <canvas class="size-full" width="${width * SUPERSAMPLING_FACTOR}" height="${height * SUPERSAMPLING_FACTOR}"></canvas>
    <script>
      const gl = document.querySelector('canvas').getContext('webgl2', { antialias: false, preserveDrawingBuffer: true });
      const program = gl.createProgram();
      const sources = ${JSON.stringify({ VERTEX_SHADER, FRAGMENT_SHADER: fragmentShader })};
      for (const [type, source] of Object.entries(sources)) {
        const shader = gl.createShader(gl[type]);
        gl.shaderSource(shader, source);
        gl.compileShader(shader);
        if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) throw new Error(gl.getShaderInfoLog(shader));
        gl.attachShader(program, shader);
      }
      gl.linkProgram(program);
      gl.useProgram(program);
      gl.uniform2f(gl.getUniformLocation(program, 'resolution'), gl.canvas.width, gl.canvas.height);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    </script>`;
}
