vec3 renderScene(vec2 point) {
  vec3 color = ramp((point.y - .12) * 2.6, 0xffd9b0, 0xf3c9bb, 0xa9b9d8, 0x6f92c6);
  color += .3 * glow((point - vec2(.38, .2)) * vec2(.5, 1), .1) * rgb(0xffc078);
  for (float layer = 0.; layer < 8.; layer++) {
    float depth = layer / 7.;
    float crest = .16 - .56 * pow(depth, 1.25) + (.13 + .2 * depth) * (fractalNoise(vec2(point.x * (2.6 - 1.3 * depth), layer * 9.3), 8) - .47);
    vec2 local = vec2(point.x, point.y - crest);
    vec3 slope = ramp(depth, 0xb7bbd6, 0x5f86bd, 0x23508f, 0x06152f);
    float mist = smoothstep(0., .2, -local.y) * (.3 + fractalNoise(point * vec2(3, 9) + layer, 5));
    slope = mix(slope, rgb(0xb4c8e6), mist * (.75 - .65 * depth));
    color = mix(color, slope, layer > 4. ? drawConifers(local, .012 * pow(layer - 4., 1.6), layer) : fill(local.y));
  }
  return color;
}
