#include solids

float getDistance(vec3 position) {
  float bay = mod(position.z, 2.2) - 1.1;
  float facade = max(abs(position.x + 1.7) - .2, -arch(vec2(bay, position.y - 2.3), .75));
  float rib = max(max(abs(abs(bay) - 1.1) - .16, -arch(position.xy - vec2(0, 2.7), 1.36)), -position.x - 1.9);
  float shell = min(min(position.y, 1.6 - position.x), max(4.4 - position.y, -position.x - 1.9));
  return min(min(max(min(facade, rib), position.y - 4.6), shell), 27. - position.z) - .01;
}

vec3 getAlbedo(vec3 position) {
  float formwork = smoothstep(0., .025, abs(fract(position.y * 1.6 + .2) - .5));
  return vec3(.5 + .3 * fractalNoise(vec2(position.x + position.z, position.y + position.z * .3) * 6., 6)) * (.8 + .2 * formwork);
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(.25, 1.3, -.9);
  Surface surface = traceSolids(origin, getCameraRay(point + vec2(0, .13), origin, vec3(0, 1.3, 12), .95));
  if (!surface.isHit) return vec3(.95);
  vec3 color = shadeSurface(surface, normalize(vec3(-1, .62, .25)), vec3(1.9), vec3(.3 + .22 * surface.normal.z - .2 * surface.normal.x - .1 * surface.normal.y), 0.);
  return mix(color, vec3(.85), smoothstep(6., 50., surface.position.z));
}
