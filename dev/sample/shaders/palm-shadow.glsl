#include solids

float getVases(vec3 position) {
  vec3 tall = position - vec3(.45, 0, -.75);
  float profile = .13 + .36 * exp(-pow((tall.y - .6) * 1.9, 2.)) + .004 * sin(tall.y * 70.);
  return min(max(length(tall.xz) - profile, tall.y - 1.75) * .7, length(position - vec3(-.4, .24, -1.2)) - .24);
}

float getDistance(vec3 position) { return min(getVases(position), min(-position.z, box(position + vec3(0, 2, 0), vec3(9, 2, 1.7)) - .01)); }

vec3 getAlbedo(vec3 position) {
  vec3 paint = position.y < .02 ? linearRgb(0xf2e4c8) : linearRgb(0xf5bc22);
  if (getVases(position) < .004) paint = position.x > -.1 ? linearRgb(0xf6efe2) : linearRgb(0x1d4a38);
  return paint * (.92 + .14 * fractalNoise(position.xy * 30., 4));
}

float getFrondShadow(vec2 point) {
  point.y += .09 * point.x * point.x;
  float leafletLength = 1.15 * sin(clamp(point.x / 3.4, 0., 1.) * 2.7 + .4);
  float taper = 1. - pow(abs(point.y) / leafletLength, 2.);
  float stripe = abs(fract((point.x - abs(point.y) * (.8 + .25 * abs(point.y))) * 4.2) - .5);
  return max(smoothstep(.1, -.08, stripe - .33 * taper), smoothstep(.04, .0, abs(point.y))) * smoothstep(3.7, 3.3, point.x);
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(0, 1.9, -10), sun = normalize(vec3(-.65, .45, -.7));
  Surface surface = traceSolids(origin, getCameraRay(point, origin, vec3(.1, 1.45, 0), 2.3));
  vec2 projected = surface.position.xy - sun.xy * surface.position.z / sun.z;
  float shadow = max(getFrondShadow(rotate(-.3) * (projected - vec2(-2.1, 3.5))), getFrondShadow(rotate(.1) * (projected - vec2(-3.4, 1.5))));
  return shadeSurface(surface, sun, vec3(1.05, 1., .92) * (1. - .92 * shadow), vec3(.42, .33, .26), .1);
}
