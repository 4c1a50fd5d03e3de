// Distance between the two nearest cell centers, which is zero along the caustic lines.
float getCellEdge(vec2 grid) {
  float nearest = 9., second = 9.;
  for (int index = 0; index < 9; index++) {
    vec2 cell = floor(grid) + vec2(index % 3 - 1, index / 3 - 1);
    float separation = length(cell + vec2(hash(cell), hash(cell + 40.)) - grid);
    second = min(second, max(nearest, separation));
    nearest = min(nearest, separation);
  }
  return second - nearest;
}

vec3 renderScene(vec2 point) {
  vec2 refraction = vec2(fractalNoise(point * 9., 2), fractalNoise(point * 9. + 5., 2)) - .4;
  vec2 bottom = rotate(.25) * point + refraction * .03, tile = bottom * 20.;
  vec3 color = mix(rgb(0x39c6d6), rgb(0x0b8fc0), point.y - point.x * .4 + .5) * (.95 + .08 * hash(tile));
  color *= 1. - .14 * smoothstep(.43, .49, max(abs(fract(tile.x) - .5), abs(fract(tile.y) - .5)));
  color += vec3(.4, .36, .27) * (exp(-getCellEdge(point * 8. + refraction * 1.7) * 15.) * (.3 + noise(point * 5.)) + .35 * exp(-getCellEdge(point * 15. + refraction * 3.) * 10.));
  vec2 ring = point - vec2(.12, .1);
  color *= 1. - vec3(.6, .42, .28) * smoothstep(.07, .045, abs(length(ring + vec2(-.08, .13) + refraction * .04) - .14));
  float across = min((length(ring) - .14) / .062, 1.1);
  vec3 normal = vec3(normalize(ring) * across, sqrt(max(1. - across * across, 0.)));
  float diffuse = max(dot(normal, normalize(vec3(-.4, .6, .7))), 0.);
  vec3 vinyl = mix(rgb(0xff4f3c), rgb(0xfff6ea), smoothstep(-.02, .02, sin(atan(ring.y, ring.x) * 4. + 1.)));
  return mix(color, vinyl * (vec3(.56, .62, .68) + .44 * diffuse) + .5 * pow(diffuse, 70.), fill((abs(across) - 1.) * .062));
}
