vec3 renderScene(vec2 point) {
  vec3 color = ramp(point.y + .5, 0x5d8577, 0x9db8a8, 0xd3ddcb, 0xf0eedb);
  for (float layer = 0.; layer < 10.; layer++) {
    float depth = layer / 9.;
    float ground = .3 - .92 * pow(depth, 1.2) + point.x * .3 * sin(layer * 1.3 + 1.) + .05 * noise(vec2(point.x * 4., layer));
    vec2 local = vec2(point.x, point.y - ground);
    float height = .05 + .3 * depth * depth;
    vec3 foliage = ramp(depth, 0xb5c6b6, 0x5f8b78, 0x24523f, 0x071c15);
    foliage *= 1. + depth * .5 * (fractalNoise(point * vec2(70, 130), 3) - .45);
    float fog = smoothstep(height * .7, -.1, local.y) * smoothstep(.1, .7, fractalNoise(point * vec2(3.5, 6) + layer * 5., 6));
    color = mix(color, mix(foliage, rgb(0xcfdccf), fog * (1. - .6 * depth)), drawConifers(local, height, layer));
  }
  return color;
}
