vec3 drawPoppy(vec3 color, vec2 offset, float radius, int petalColor) {
  float stem = abs(offset.x - .25 * offset.y * offset.y);
  color = mix(color, rgb(0x2f5f3c), smoothstep(.022, -.008, stem) * step(offset.y, 0.));
  float extent = length(offset * vec2(1, 1.2)) / radius * (1. + .1 * sin(atan(offset.y, offset.x) * 5.));
  vec3 petal = mix(rgb(0x40101c), rgb(petalColor) + offset.y * vec3(.2, 1.1, .4), smoothstep(.02, .42, extent));
  return mix(color, petal, smoothstep(1.12, .8, extent));
}

vec3 renderScene(vec2 point) {
  float flute = fract(point.x * 30.) - .5;
  point += vec2(flute * .085, flute * flute * .035);
  vec3 color = mix(rgb(0xb9cdb6), rgb(0xf3e9d6), point.y + .55);
  color = drawPoppy(color, point - vec2(.2, -.13), .13, 0xf77fa0);
  color = drawPoppy(color, point - vec2(-.22, -.24), .09, 0xffa52a);
  color = drawPoppy(color, point - vec2(-.05, .17), .22, 0xf0401c);
  return color * (1. - .12 * smoothstep(.2, .5, flute)) + .12 * smoothstep(-.38, -.5, flute);
}
