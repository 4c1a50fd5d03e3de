// A scene defines renderScene. Its point has the origin at the center and y from -0.5 to 0.5.
precision highp float;
precision highp int;
uniform vec2 resolution;
out vec4 fragmentColor;
vec3 renderScene(vec2 point);

vec3 rgb(int hex) { return vec3(hex >> 16, (hex >> 8) & 255, hex & 255) / 255.; }
vec3 linearRgb(int hex) { return pow(rgb(hex), vec3(2.2)); }
mat2 rotate(float angle) { return mat2(cos(angle), -sin(angle), sin(angle), cos(angle)); }

float hash(vec2 cell) {
  uvec2 bits = uvec2(ivec2(floor(cell)) + 9000);
  uint mixed = (bits.x * 374761393u) ^ (bits.y * 668265263u);
  mixed = (mixed ^ (mixed >> 13)) * 1274126177u;
  return float(int((mixed ^ (mixed >> 16)) & 65535u)) / 65535.;
}

float noise(vec2 point) {
  vec2 blend = smoothstep(0., 1., fract(point));
  return mix(
    mix(hash(point), hash(point + vec2(1, 0)), blend.x),
    mix(hash(point + vec2(0, 1)), hash(point + 1.), blend.x),
    blend.y);
}

float fractalNoise(vec2 point, int octaveCount) {
  float sum = 0., amplitude = .5;
  for (int octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * noise(point);
    point = mat2(1.6, 1.2, -1.2, 1.6) * point + 7.3;
    amplitude *= .5;
  }
  return sum;
}

// Interpolates four hexadecimal color stops over a position from 0 to 1.
vec3 ramp(float position, int first, int second, int third, int fourth) {
  vec3 color = mix(rgb(first), rgb(second), smoothstep(-.1, .4, position));
  color = mix(color, rgb(third), smoothstep(.25, .72, position));
  return mix(color, rgb(fourth), smoothstep(.58, 1.1, position));
}

// Coverage of the region where signedDistance is negative.
float fill(float signedDistance) { return 1. - smoothstep(-.0008, .0008, signedDistance); }
float glow(vec2 offset, float radius) { return exp(-length(offset) / radius); }

float drawStars(vec2 point, float density) {
  vec2 grid = point * density;
  vec2 center = .2 + .6 * vec2(hash(grid + 31.), hash(grid + 77.));
  return pow(hash(grid), 22.) * exp(-pow(length(fract(grid) - center) * 1000. / density, 2.));
}

// Coverage of a row of conifers that stand on y = 0.
float drawConifers(vec2 point, float height, float seed) {
  vec2 grid = point / height;
  float coverage = fill(point.y);
  for (float neighbor = -2.; neighbor <= 2.; neighbor++) {
    vec2 cell = vec2(floor(grid.x * 6.) + neighbor, seed);
    float offset = grid.x - (cell.x + hash(cell)) / 6.;
    float depth = .4 + .6 * hash(cell + 19.) - grid.y;
    float branches = fractalNoise(vec2(offset * 26. + cell.x, (depth - abs(offset) * .6) * 42.), 3);
    float halfWidth = depth * (.02 + .42 * branches * branches + .07) + .002;
    coverage = max(coverage, step(0., depth) * fill((abs(offset) - halfWidth) * height));
  }
  return coverage;
}

vec3 getCameraRay(vec2 point, vec3 origin, vec3 target, float focalLength) {
  vec3 forward = normalize(target - origin);
  vec3 right = normalize(cross(vec3(0, 1, 0), forward));
  return normalize(point.x * right + point.y * cross(forward, right) + focalLength * forward);
}

void main() {
  vec2 frame = gl_FragCoord.xy / resolution - .5;
  vec3 color = renderScene(frame * resolution / resolution.y);
  float vignette = 1. - .22 * dot(frame, frame);
  float grain = (hash(gl_FragCoord.xy / 1.5) - .5) * .028;
  fragmentColor = vec4(color * vignette + grain, 1);
}
