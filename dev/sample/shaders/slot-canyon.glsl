vec3 renderScene(vec2 point) {
  vec3 color = rgb(0xfff0c8);
  for (float layer = 0.; layer < 9.; layer++) {
    float depth = layer / 8., side = mod(layer, 2.) * 2. - 1.;
    float edge = -.035 + .27 * depth * depth + .07 * sin(point.y * (9. - 4. * depth) + layer * 2.1) + .06 * fractalNoise(vec2(point.y * 6., layer * 3.), 4);
    float inside = side * (point.x - .14 * point.y) - edge;
    float strata = fractalNoise(vec2((point.y + side * .55 * sqrt(max(inside, 0.)) + .05 * noise(point * 7.)) * 60., inside * 3. + layer), 5);
    float exposure = .98 - .7 * depth + .3 * point.y + .24 * exp(-inside * 16.) - inside * 1.1 + (strata - .5) * .22;
    color *= 1. - .22 * exp(-abs(inside) * 24.) * depth;
    color = mix(color, ramp(exposure, 0x1e0c26, 0x7c2436, 0xe2561f, 0xffbd5e), fill(-inside));
  }
  return color + rgb(0xffb060) * .22 * glow((point - vec2(.06, .45)) * vec2(1, .35), .12);
}
