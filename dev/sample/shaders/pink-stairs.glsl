#include solids

float getStairs(vec3 position) {
  float steps = 9.;
  for (float index = 0.; index < 12.; index++) {
    steps = min(steps, box(position - vec3(index * .3 + 1.6, 0, -.6), vec3(3, .25 + index * .25, .6)));
  }
  return steps;
}

float getDistance(vec3 position) {
  float parapet = box(position - vec3(-4.6, 0, .3), vec3(6, 4.5, .3));
  float wall = max(parapet, -arch(position.xy - vec2(-.9, 3), .62));
  float tower = max(box(position - vec3(3.6, 0, 1.3), vec3(2.2, 5.9, 1.3)), -arch(position.xy - vec2(2.2, 4.4), .34));
  return min(min(min(wall, tower), getStairs(position)), position.y) - .012;
}

vec3 getAlbedo(vec3 position) {
  vec3 paint = position.z < -.03 && position.y > .03 ? linearRgb(0xe8563f) : linearRgb(0xf7a3a6);
  return paint * (.92 + .14 * fractalNoise(position.xy * 22. + position.z * 9., 4));
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(-3.4, 2.2, -13);
  Surface surface = traceSolids(origin, getCameraRay(point + vec2(0, .14), origin, vec3(.3, 2.2, 0), 1.85));
  if (!surface.isHit) return ramp(point.y + .45, 0x0f6fa8, 0xa9dcec, 0x4aa8dc, 0x1f78c4);
  return shadeSurface(surface, normalize(vec3(.75, .8, -.5)), vec3(1.5, 1.4, 1.25), vec3(.5, .36, .44), 0.);
}
