#include solids

float getFruit(vec3 position) {
  float inBowl = min(length(position - vec3(-.42, .62, .3)), min(length(position - vec3(.42, .64, .42)), length(position - vec3(.05, .6, -.42))));
  float onTable = min(length(position - vec3(1.45, .43, -1.35)), length(position - vec3(-1.2, .43, -1.9)));
  float nearest = min(inBowl, onTable) - .44;
  return nearest < .02 ? nearest + .002 * noise(position.xz * 48. + position.y * 31.) : nearest;
}

float getBowl(vec3 position) {
  return length(max(vec2(abs(length(position - vec3(0, 1.75, .1)) - 1.72), position.y - .68), 0.)) - .03;
}

float getDistance(vec3 position) { return min(min(getFruit(position), getBowl(position)), position.y); }

vec3 getAlbedo(vec3 position) {
  vec2 calyx = position.xz - (position.x > .9 ? vec2(1.33, -1.45) : position.z < -1.2 ? vec2(-1.1, -2.05) : position.z < 0. ? vec2(.12, -.55) : vec2(-.5, .2));
  if (position.y > .7 && length(calyx) < .04 + .01 * sin(atan(calyx.y, calyx.x) * 5.)) return linearRgb(0x56601c);
  if (getFruit(position) < .004) return mix(linearRgb(0xff6a0a), linearRgb(0xff9416), noise(position.xz * 3.));
  if (getBowl(position) < .004) return linearRgb(0xf3e9d8);
  float weave = noise(position.xz * vec2(90, 6)) + noise(position.xz * vec2(6, 90));
  return linearRgb(0x1846b8) * (.8 + .22 * weave);
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(0, 8, -5.5);
  Surface surface = traceSolids(origin, getCameraRay(point, origin, vec3(.2, .2, -.55), 2.));
  return shadeSurface(surface, normalize(vec3(-.8, .62, .12)), vec3(1.35, 1.25, 1.05), vec3(.27, .25, .3), getFruit(surface.position) < .004 ? .4 : 0.);
}
